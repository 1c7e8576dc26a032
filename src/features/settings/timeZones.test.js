import { describeTimeZone, searchTimeZones } from './timeZones';

const NAMES = ['America/Chicago', 'America/Indiana/Tell_City', 'Europe/London'];

it.each([
  ['dallas', 'America/Chicago'],
  ['CENTRAL', 'America/Chicago'],
  ['tell city', 'America/Indiana/Tell_City'],
])('finds one time zone for %p', (search, expected) => {
  expect(searchTimeZones(NAMES, search).map((option) => option.value)).toEqual([expected]);
});

it('labels an uncommon time zone with its city', () => {
  expect(describeTimeZone('America/Indiana/Tell_City')).toMatchObject({
    label: 'Tell City',
    description: 'Indiana, America',
  });
});
