import { screen, userEvent } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { LocationError } from '../../../adapters/LocationError';
import { PropertyFormScreen } from './PropertyFormScreen';

const PHOTO = { key: 'photo-1', url: '/media/1', thumbnailUrl: '/media/1/thumbnail' };
const POSITION = { lat: 41.875, lng: -87.625 };
const PROPERTY = {
  id: 'property-1',
  version: 3,
  address: '12 Elm St',
  photos: [PHOTO],
  ...POSITION,
};

function renderForm({ propertyId, adapters } = {}) {
  return renderScreen(PropertyFormScreen, {
    params: { clientId: 'client-1', propertyId },
    adapters,
    routes: {
      'GET /properties/:id': PROPERTY,
      'PATCH /properties/:id': PROPERTY,
      'POST /properties': PROPERTY,
      'POST /media': { ...PHOTO, gps: POSITION },
    },
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates(500);
}

it("saves the device's position as the pin", async () => {
  const { adapters, server } = await renderForm();
  adapters.location.getCurrentPosition.mockResolvedValue({ ...POSITION, accuracyMeters: 5 });

  await userEvent.paste(screen.getByLabelText(/^Address/), '12 Elm St');
  await pressButton('Use my location');
  await pressButton('Save property');

  expect(server.getRequests('POST /properties')[0].body).toEqual({
    clientId: 'client-1',
    address: '12 Elm St',
    photoKeys: [],
    ...POSITION,
  });
});

it('offers Settings when location access is blocked', async () => {
  const { adapters } = await renderForm();
  adapters.location.getCurrentPosition.mockRejectedValue(new LocationError('blocked'));

  await pressButton('Use my location');
  await pressButton('Open Settings');

  expect(adapters.location.openSettings).toHaveBeenCalled();
});

it('explains a map link that holds no coordinates', async () => {
  await renderForm();

  await userEvent.paste(screen.getByLabelText(/^Coordinates/), 'https://maps.app.goo.gl/AbC123');
  await pressButton('Save property');

  expect(screen.getByText(/This link doesn't include coordinates/)).toBeOnTheScreen();
});

it("fills the coordinates from an uploaded photo's GPS tag once confirmed", async () => {
  const photos = { pickPhoto: async () => ({ formDataPart: { uri: 'file:///house.jpg' } }) };
  await renderForm({ adapters: { photos } });

  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton('Use location');

  expect(screen.getByLabelText(/^Coordinates/)).toHaveDisplayValue('41.875000, -87.625000');
});

it('clears both coordinates when the pin is removed', async () => {
  const { server } = await renderForm({ propertyId: PROPERTY.id });

  await pressButton('Remove pin');
  await pressButton('Save property');

  expect(server.getRequests('PATCH /properties/:id')[0].body).toMatchObject({
    lat: null,
    lng: null,
    version: 3,
  });
});

it('saves without a removed photo', async () => {
  const { server } = await renderForm({ propertyId: PROPERTY.id });

  await pressButton('View cover photo');
  await pressButton('Remove');
  await pressButton('Remove');
  await pressButton('Save property');

  expect(server.getRequests('PATCH /properties/:id')[0].body.photoKeys).toEqual([]);
});
