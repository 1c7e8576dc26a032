/** The endpoints that list a client's name, or a property's address or picture. */
const HOME_TAGS = [
  'clients',
  'properties',
  'storageBins',
  'opportunities',
  'estimates',
  'invoices',
  'jobs',
  'fieldwork',
  'timeEntries',
  'dashboard',
  'seasons',
  'portal',
  'search',
  'messages',
  'reports',
];

/** The endpoints that show a document's amounts or status, or sum them. */
const DOCUMENT_TAGS = [
  'clients',
  'estimates',
  'invoices',
  'jobs',
  'dashboard',
  'seasons',
  'portal',
  'search',
  'timeline',
  'messages',
  'reports',
];

/**
 * For each entity type: the tag of its own endpoints, and the tags of the other endpoints whose
 * responses contain or depend on it. Live events and the user's own mutations both use this table.
 * cacheTags.test.js checks it against the records that server/openapi.json embeds in responses.
 */
const ENTITY_TAGS = {
  company: {
    tag: 'company',
    dependents: [
      'auth',
      'estimates',
      'installations',
      'invoices',
      'jobs',
      'dashboard',
      'seasons',
      'portal',
      'search',
      'reports',
      'fieldwork',
      'timeEntries',
    ],
  },
  user: {
    tag: 'users',
    dependents: [
      'auth',
      'opportunities',
      'dashboard',
      'jobs',
      'timeline',
      'crews',
      'fieldwork',
      'timeEntries',
      'inventory',
      'installations',
      'storageBins',
      'messages',
    ],
  },
  client: {
    tag: 'clients',
    dependents: [...HOME_TAGS, 'projects', 'payments', 'inventory', 'timeline'],
  },
  property: { tag: 'properties', dependents: [...HOME_TAGS, 'measurements', 'designs'] },
  importPreview: { tag: 'imports', dependents: [] },
  clientImport: {
    tag: 'imports',
    dependents: ['clients', 'properties', 'storageBins', 'seasons', 'dashboard', 'search'],
  },
  measurement: { tag: 'measurements', dependents: ['installations', 'properties'] },
  design: { tag: 'designs', dependents: [...HOME_TAGS, 'installations'] },
  render: { tag: 'renders', dependents: [] },
  rooflineSearch: { tag: 'rooflines', dependents: [] },
  product: { tag: 'products', dependents: ['dashboard', 'seasons'] },
  projectType: {
    tag: 'projectTypes',
    dependents: ['projects', 'estimates', 'invoices', 'search', 'reports'],
  },
  project: { tag: 'projects', dependents: ['estimates', 'invoices', 'jobs', 'search'] },
  opportunity: {
    tag: 'opportunities',
    dependents: ['clients', 'dashboard', 'timeline', 'reports'],
  },
  estimate: {
    tag: 'estimates',
    dependents: [...DOCUMENT_TAGS, 'installations', 'inventory', 'projects', 'opportunities'],
  },
  invoice: { tag: 'invoices', dependents: [...DOCUMENT_TAGS, 'payments'] },
  payment: { tag: 'payments', dependents: DOCUMENT_TAGS },
  thread: { tag: 'messages', dependents: ['notifications'] },
  notification: { tag: 'notifications', dependents: [] },
  notificationsRead: { tag: 'notifications', dependents: [] },
  installation: { tag: 'installations', dependents: [] },
  storageBin: { tag: 'storageBins', dependents: ['installations', 'search'] },
  inventory: { tag: 'inventory', dependents: ['products', 'dashboard'] },
  exportArchive: { tag: 'exports', dependents: [] },
  note: { tag: 'timeline', dependents: [] },
  crew: { tag: 'crews', dependents: ['jobs', 'timeline', 'reports', 'fieldwork'] },
  timeEntry: { tag: 'timeEntries', dependents: ['fieldwork', 'dashboard', 'reports'] },
  fieldwork: { tag: 'fieldwork', dependents: ['portal', 'reports', 'installations'] },
  job: {
    tag: 'jobs',
    dependents: [
      'installations',
      'inventory',
      'fieldwork',
      'estimates',
      'invoices',
      'dashboard',
      'seasons',
      'portal',
      'timeline',
      'reports',
      'timeEntries',
    ],
  },
  season: { tag: 'seasons', dependents: ['estimates', 'opportunities', 'dashboard', 'timeline'] },
  seasonPlan: {
    tag: 'seasonPlans',
    dependents: ['jobs', 'fieldwork', 'dashboard', 'seasons', 'timeline'],
  },
};

/** Returns the tags that a change to `entityType` makes stale; none for an unknown type. */
export function getTagsForEntity(entityType) {
  const entry = ENTITY_TAGS[entityType];
  return entry ? [...new Set([entry.tag, ...entry.dependents])] : [];
}

/** Returns the tags that a mutation with `mutationTag` makes stale. */
export function getTagsForMutation(mutationTag) {
  // These mutations lead to a new token, and a new token clears the whole cache.
  if (mutationTag === 'auth') return [];

  const entityType = Object.keys(ENTITY_TAGS).find((type) => ENTITY_TAGS[type].tag === mutationTag);
  return entityType ? getTagsForEntity(entityType) : [mutationTag];
}
