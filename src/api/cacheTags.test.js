import openApi from '../../server/openapi.json';
import { addTagTypes } from './api';
import { getTagsForEntity, getTagsForMutation } from './cacheTags';

/** The response schemas that hold fields of each entity type. */
const SCHEMA_NAMES_BY_ENTITY = {
  company: ['CompanyProfileOut'],
  user: ['WorkerOut', 'MemberNameOut', 'AuthorOut', 'SenderOut'],
  client: ['ClientOut', 'ClientSummaryOut', 'ClientNameOut', 'MovementClientOut'],
  property: ['PropertySummaryOut', 'PropertyPictureOut', 'BinPropertyOut'],
  // A design can be its property's picture.
  design: ['DesignPictureOut', 'PropertySummaryOut', 'PropertyPictureOut'],
  projectType: ['ProjectTypeOut'],
  opportunity: ['OpportunityOut'],
  estimate: ['EstimateSummaryOut', 'AttachedEstimateOut'],
  invoice: ['InvoiceSummaryOut', 'AttachedInvoiceOut', 'ProposalInvoiceOut'],
  payment: ['PaymentOut', 'PaymentEntryOut', 'InvoiceSummaryOut'],
  job: ['JobOut', 'JobSummaryOut', 'WorkedJobOut', 'MovementJobOut', 'JobLabourOut'],
  crew: ['CrewSummaryOut'],
  storageBin: ['StorageBinOut', 'BinSummaryOut'],
};

/** Returns the names of the schemas that `node` refers to, directly or through other schemas. */
function collectSchemaNames(node, names = new Set()) {
  for (const [, name] of JSON.stringify(node).matchAll(/#\/components\/schemas\/([\w-]+)/g)) {
    if (!names.has(name)) collectSchemaNames(openApi.components.schemas[name], names.add(name));
  }
  return names;
}

const QUERIES = Object.values(openApi.paths)
  .filter((path) => path.get?.tags)
  .map(({ get }) => ({ tags: get.tags, schemaNames: collectSchemaNames(get.responses) }));

function listTagsContaining(schemaName) {
  return QUERIES.filter(({ schemaNames }) => schemaNames.has(schemaName)).flatMap(
    ({ tags }) => tags,
  );
}

it.each(Object.entries(SCHEMA_NAMES_BY_ENTITY))(
  'invalidates every query whose response contains a changed %s',
  (entityType, schemaNames) => {
    const expectedTags = new Set(schemaNames.flatMap(listTagsContaining));

    const missingTags = [...expectedTags].filter(
      (tag) => !getTagsForEntity(entityType).includes(tag),
    );

    expect(missingTags).toEqual([]);
  },
);

it('checks only schemas that a query returns', () => {
  const schemaNames = Object.values(SCHEMA_NAMES_BY_ENTITY).flat();

  expect(schemaNames.filter((name) => listTagsContaining(name).length === 0)).toEqual([]);
});

it("refreshes installation records after a crew's photo", () => {
  expect(getTagsForEntity('fieldwork')).toContain('installations');
});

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
