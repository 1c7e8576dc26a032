import { calculateMapRegion } from './mapRegion';

describe('calculateMapRegion', () => {
  it('prefers center to the pins', () => {
    const region = calculateMapRegion({
      center: { lat: 41, lng: -88 },
      pins: [{ lat: 1, lng: 2 }],
    });

    expect(region).toMatchObject({ latitude: 41, longitude: -88 });
  });

  it('shows one pin at street level', () => {
    const region = calculateMapRegion({ pins: [{ lat: 41, lng: -88 }] });

    expect(region).toMatchObject({ latitudeDelta: 0.003, longitudeDelta: 0.003 });
  });

  it('fits several pins with a margin', () => {
    const pins = [
      { lat: 40, lng: -90 },
      { lat: 42, lng: -86 },
    ];

    expect(calculateMapRegion({ pins })).toEqual({
      latitude: 41,
      longitude: -88,
      latitudeDelta: 3,
      longitudeDelta: 6,
    });
  });

  it('shows the United States when there is no center or pin', () => {
    expect(calculateMapRegion({ pins: [] })).toMatchObject({ latitude: 39.5, longitude: -98.35 });
  });
});
