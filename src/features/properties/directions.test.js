import { createDirectionsUrl } from './directions';

const PROPERTY = { address: '12 Elm St #4', lat: 41.875, lng: -87.625 };

it('routes to the pin in Apple Maps on iOS', () => {
  expect(createDirectionsUrl(PROPERTY, 'ios')).toBe(
    'https://maps.apple.com/?daddr=41.875%2C-87.625',
  );
});

it('routes to the encoded address when there is no pin', () => {
  expect(createDirectionsUrl({ ...PROPERTY, lat: null, lng: null }, 'android')).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=12%20Elm%20St%20%234',
  );
});
