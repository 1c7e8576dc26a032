import { DAYS_PER_WEEK } from '../../src/features/calendar/weeks';
import { addCalendarDays, getToday } from '../../src/lib/dates';
import { findPortalLinks } from './findPortalLinks';

async function findRecord(api, path, params, predicate = () => true) {
  const record = (await api.get(path, params)).items.find(predicate);
  if (!record) throw new Error(`The demo company has no matching record at ${path}`);
  return record;
}

/** Returns the demo company's records that screens take as params. Each argument is an ApiClient. */
export async function findDemoRecords({ admin, crew, client }) {
  const { user, company } = await client.get('/auth/me');
  const { clientId } = user;
  const today = getToday(company.timeZone);
  const invoice = await findRecord(admin, '/invoices', { status: 'partial' });
  const sentEstimate = await findRecord(admin, '/estimates', { status: 'sent' });
  const { job } = await findRecord(crew, '/crew-schedule', {}, ({ job }) => job.status !== 'done');
  const portalProposal = await findRecord(client, '/portal/estimates');

  return {
    today,
    clientId,
    invoice,
    sentEstimate,
    job,
    approvedEstimate: await findRecord(admin, '/estimates', { status: 'approved' }),
    draftEstimate: await findRecord(admin, '/estimates', { status: 'draft' }),
    design: await findRecord(admin, '/designs', { propertyId: invoice.propertyId }),
    measurement: await findRecord(admin, '/measurements', { propertyId: invoice.propertyId }),
    unscheduledJob: await findRecord(admin, '/schedule/unscheduled'),
    crew: await findRecord(admin, '/crews'),
    item: await findRecord(admin, '/inventory/items'),
    bin: await findRecord(admin, '/storage-bins', { filter: 'out' }),
    product: await findRecord(admin, '/products'),
    timeEntry: await findRecord(admin, '/timesheets/reviews'),
    timesheet: await admin.get('/timesheets', { date: addCalendarDays(today, -DAYS_PER_WEEK) }),
    portalProposal: await client.get(`/portal/estimates/${portalProposal.id}`),
    season: (await admin.get('/seasons/board')).season,
    unpinnedProperty: await findRecord(admin, '/properties', { needsPin: true }),
    ...(await findPortalLinks(admin)),
  };
}
