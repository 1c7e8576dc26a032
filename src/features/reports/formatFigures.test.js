import { describeVariance } from './formatFigures';

it.each([
  [750, '25% over'],
  [540, '10% under'],
  [602, 'On estimate'],
])('describes %i worked minutes against 600 estimated', (workedMinutes, expectedLabel) => {
  expect(describeVariance({ workedMinutes, estimatedMinutes: 600 }).label).toBe(expectedLabel);
});
