import { formatCoordinates, parseCoordinates } from './coordinates';

const CHICAGO = { lat: 41.875, lng: -87.625 };

describe('parseCoordinates', () => {
  it.each([
    ['decimal degrees', '41.875, -87.625'],
    ['a pair with stray spaces and no comma', '  41.875   -87.625 '],
    ['a pair in parentheses', '(41.875, -87.625)'],
    ['a typographic minus sign', '41.875, −87.625'],
    ['hemisphere letters', '41.875° N, 87.625° w'],
    ['degrees, minutes and seconds', `41°52'30.0"N 87°37'30.0"W`],
    ['a Google Maps view', 'https://www.google.com/maps/@41.875,-87.625,19z'],
    ['a Google Maps query', 'https://www.google.com/maps/search/?api=1&query=41.875%2C-87.625'],
    ['a Google Maps search path', 'https://www.google.com/maps/search/41.875,+-87.625'],
    [
      'an Apple Maps link',
      'https://maps.apple.com/?address=12%20Elm%20St&ll=41.875,-87.625&q=Home',
    ],
    ['an Apple Maps place', 'https://maps.apple.com/place?coordinate=41.875,-87.625&name=Home'],
    ['a geo URI', 'geo:0,0?q=41.875,-87.625(Home)'],
  ])('reads %s', (_description, text) => {
    expect(parseCoordinates(text)).toEqual(CHICAGO);
  });

  it("prefers a link's marker to the center of its view", () => {
    const link = 'https://www.google.com/maps/place/Elm/@41.9,-87.7,17z/data=!3d41.875!4d-87.625';
    expect(parseCoordinates(link)).toEqual(CHICAGO);
  });

  it.each([
    ['empty text', ''],
    ['an address', '12 Elm St'],
    ['a single number', '41.875'],
    ['a latitude above 90', '91.5, -87.625'],
    ['a longitude below -180', '41.875, -187.625'],
    ['a short link', 'https://maps.app.goo.gl/AbC123'],
    ['a geo URI with only an address', 'geo:0,0?q=12+Elm+St'],
  ])('returns null for %s', (_description, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('reads the output of formatCoordinates', () => {
    expect(parseCoordinates(formatCoordinates({ lat: 0, lng: -87 }))).toEqual({ lat: 0, lng: -87 });
  });
});
