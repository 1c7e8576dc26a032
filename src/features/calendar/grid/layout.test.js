import { assignLanes, findBlockAt, layOutGrid, moveJob } from './layout';

const DATES = ['2026-11-01', '2026-11-02'];

function createJob(startHour, endHour) {
  return { date: DATES[0], startMinute: startHour * 60, endMinute: endHour * 60 };
}

function listLanes(jobs) {
  return assignLanes(jobs).map(({ lane, laneCount }) => `${lane + 1}/${laneCount}`);
}

function createGrid(jobs, minLaneWidth = 0) {
  const jobsByDate = { [DATES[0]]: jobs };
  return layOutGrid({
    dates: DATES,
    jobsByDate,
    availableWidth: 200,
    hourHeight: 60,
    minLaneWidth,
  });
}

it('puts overlapping jobs side by side', () => {
  expect(listLanes([createJob(9, 11), createJob(10, 12)])).toEqual(['1/2', '2/2']);
});

it('gives adjacent jobs the full width', () => {
  expect(listLanes([createJob(9, 11), createJob(11, 12)])).toEqual(['1/1', '1/1']);
});

it('reuses a lane that has become free', () => {
  expect(listLanes([createJob(8, 9), createJob(8, 12), createJob(9, 10)])).toEqual([
    '1/2',
    '2/2',
    '1/2',
  ]);
});

it('extends the hours to hold early and late jobs', () => {
  expect(createGrid([createJob(5.5, 7), createJob(22, 26)])).toMatchObject({
    startHour: 5,
    endHour: 24,
  });
});

it('widens a day whose lanes would be too narrow', () => {
  expect(createGrid([createJob(9, 11), createJob(9, 11)], 96).dayWidth).toBe(192);
});

it('draws 300 jobs without covering any', () => {
  const jobs = Array.from({ length: 300 }, (_, index) => {
    const startHour = 7 + ((index * 7) % 40) / 4;
    return createJob(startHour, startHour + 0.5 + (index % 5) / 2);
  });
  const grid = createGrid(jobs);
  const coveredBlocks = grid.blocks.filter((block) => {
    const { left, top, width, height } = block.frame;
    return findBlockAt(grid, { x: left + width / 2, y: top + height / 2 }) !== block;
  });
  expect([grid.blocks.length, coveredBlocks]).toEqual([300, []]);
});

it('snaps a dragged job to a quarter hour on the day under the pointer', () => {
  const job = createJob(9, 11);
  expect(moveJob(createGrid([job]), job, { x: 150, translationY: 34 })).toEqual({
    date: DATES[1],
    startMinute: 570,
    endMinute: 690,
  });
});

it('keeps a dragged job inside the grid', () => {
  const job = createJob(9, 11);
  expect(moveJob(createGrid([job]), job, { x: -50, translationY: -900 })).toMatchObject({
    date: DATES[0],
    startMinute: 420,
  });
});
