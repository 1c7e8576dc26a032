import { calculateFrameOpacity } from './crossfade';

const SEQUENCE = [0, 1, 2];

function getOpacities(position) {
  return SEQUENCE.map((frameIndex) => calculateFrameOpacity(frameIndex, SEQUENCE, position));
}

it('fades the next frame in over an opaque one', () => {
  expect(getOpacities(0.25)).toEqual([1, 0.25, 0]);
});

it('fades the last frame out over the first when the loop wraps', () => {
  expect(getOpacities(2.25)).toEqual([1, 0, 0.75]);
});

it('repeats after one loop', () => {
  expect(getOpacities(4.5)).toEqual(getOpacities(1.5));
});
