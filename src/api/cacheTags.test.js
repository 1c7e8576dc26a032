import { addTagTypes } from './api';
import { getTagsForEntity, getTagsForMutation } from './cacheTags';

it('refreshes invoices, the dashboard and the portal after a payment', () => {
  expect(getTagsForEntity('payment')).toEqual(
    expect.arrayContaining(['invoices', 'dashboard', 'portal']),
  );
});

it('ignores an entity type from a newer server', () => {
  expect(getTagsForEntity('unknownType')).toEqual([]);
});

it('names only tags that the API declares', () => {
  expect(addTagTypes).toEqual(expect.arrayContaining(addTagTypes.flatMap(getTagsForMutation)));
});
