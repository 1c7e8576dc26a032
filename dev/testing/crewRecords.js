import { TEST_USERS } from '../inMemoryAccounts';

/** 9:30 AM in the test company's time zone, on the day of the default job. */
export const WORKDAY_TIME = new Date('2026-11-02T15:30:00Z');
export const SITE_POSITION = { lat: 41.88, lng: -87.63, accuracyMeters: 8 };
export const NO_WORK = { timeEntries: [], photos: [], notes: [], completions: [] };

/** An item of `GET /crew-schedule`. `work` replaces lists of the work, other fields the job's. */
export function createCrewItem({ id = 'job-1', clientName = 'Mia Chen', work, ...fields } = {}) {
  const { lat, lng } = SITE_POSITION;
  return {
    job: {
      id,
      type: 'install',
      status: 'scheduled',
      start: '2026-11-02T15:00:00Z',
      end: '2026-11-02T17:00:00Z',
      notes: '',
      clientId: 'client-1',
      client: { id: 'client-1', name: clientName, phone: null },
      property: { id: 'property-1', address: '12 Elm St', lat, lng, coverPhoto: null },
      ...fields,
    },
    work: { ...NO_WORK, ...work },
  };
}

export function createTimeEntry(fields) {
  return {
    id: 'entry-1',
    user: TEST_USERS.crew,
    clockIn: '2026-11-02T15:00:00Z',
    clockOut: null,
    reason: '',
    flags: [],
    needsReview: false,
    jobChange: null,
    ...fields,
  };
}
