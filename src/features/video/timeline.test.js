import { calculatePhotoOpacity, calculateVideoSize, POSTER_TIME_MS } from './timeline';

describe('calculateVideoSize', () => {
  it.each([
    ['keeps 4:3', [2560, 1920], [1280, 960]],
    ['keeps a portrait photo upright', [1920, 2560], [960, 1280]],
    ['rounds 3:2 to a multiple of 16', [1500, 1000], [1280, 848]],
    ['crops a panorama to 16:9', [2560, 600], [1280, 720]],
  ])('%s', (title, [width, height], [expectedWidth, expectedHeight]) => {
    expect(calculateVideoSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});

describe('calculatePhotoOpacity', () => {
  it.each([
    [0, 1],
    [1750, 0.5],
    [POSTER_TIME_MS, 0],
    [10_000, 0],
  ])('at %d ms is %d', (timeMs, expectedOpacity) => {
    expect(calculatePhotoOpacity(timeMs)).toBe(expectedOpacity);
  });
});
