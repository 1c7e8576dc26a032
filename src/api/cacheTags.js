/**
 * For each entity type: the tag of its own endpoints, and the tags of the other endpoints whose
 * responses contain or depend on it. Live events and the user's own mutations both use this table.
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
    ],
  },
  user: { tag: 'users', dependents: ['auth', 'opportunities', 'dashboard', 'jobs', 'timeline'] },
  client: {
    tag: 'clients',
    dependents: [
      'storageBins',
      'properties',
      'projects',
      'opportunities',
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
    ],
  },
  property: {
    tag: 'properties',
    dependents: [
      'storageBins',
      'fieldwork',
      'clients',
      'measurements',
      'designs',
      'opportunities',
      'estimates',
      'invoices',
      'jobs',
      'dashboard',
      'seasons',
      'portal',
      'search',
      'reports',
    ],
  },
  importPreview: { tag: 'imports', dependents: [] },
  clientImport: {
    tag: 'imports',
    dependents: ['clients', 'properties', 'storageBins', 'seasons', 'dashboard', 'search'],
  },
  measurement: { tag: 'measurements', dependents: ['installations', 'properties'] },
  design: {
    tag: 'designs',
    dependents: [
      'installations',
      'properties',
      'clients',
      'opportunities',
      'estimates',
      'invoices',
      'jobs',
      'dashboard',
      'portal',
    ],
  },
  render: { tag: 'renders', dependents: [] },
  rooflineSearch: { tag: 'rooflines', dependents: [] },
  product: { tag: 'products', dependents: ['dashboard', 'seasons'] },
  projectType: { tag: 'projectTypes', dependents: ['projects', 'estimates', 'invoices'] },
  project: { tag: 'projects', dependents: ['estimates', 'invoices', 'jobs', 'search'] },
  opportunity: {
    tag: 'opportunities',
    dependents: ['clients', 'dashboard', 'timeline', 'reports'],
  },
  estimate: {
    tag: 'estimates',
    dependents: [
      'installations',
      'inventory',
      'clients',
      'projects',
      'opportunities',
      'invoices',
      'jobs',
      'dashboard',
      'seasons',
      'portal',
      'search',
      'timeline',
      'messages',
      'reports',
    ],
  },
  invoice: {
    tag: 'invoices',
    dependents: [
      'clients',
      'estimates',
      'payments',
      'jobs',
      'dashboard',
      'seasons',
      'portal',
      'search',
      'timeline',
      'messages',
      'reports',
    ],
  },
  payment: {
    tag: 'payments',
    dependents: [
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
    ],
  },
  thread: { tag: 'messages', dependents: ['notifications'] },
  notification: { tag: 'notifications', dependents: [] },
  notificationsRead: { tag: 'notifications', dependents: [] },
  installation: { tag: 'installations', dependents: [] },
  storageBin: { tag: 'storageBins', dependents: ['installations', 'search'] },
  inventory: { tag: 'inventory', dependents: ['products', 'dashboard'] },
  exportArchive: { tag: 'exports', dependents: [] },
  note: { tag: 'timeline', dependents: [] },
  crew: { tag: 'crews', dependents: ['jobs', 'timeline', 'reports'] },
  timeEntry: { tag: 'timeEntries', dependents: ['fieldwork', 'dashboard', 'reports'] },
  fieldwork: { tag: 'fieldwork', dependents: ['portal', 'reports'] },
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
  return entry ? [entry.tag, ...entry.dependents] : [];
}

/** Returns the tags that a mutation with `mutationTag` makes stale. */
export function getTagsForMutation(mutationTag) {
  // These mutations lead to a new token, and a new token clears the whole cache.
  if (mutationTag === 'auth') return [];

  const entityType = Object.keys(ENTITY_TAGS).find((type) => ENTITY_TAGS[type].tag === mutationTag);
  return entityType ? getTagsForEntity(entityType) : [mutationTag];
}
