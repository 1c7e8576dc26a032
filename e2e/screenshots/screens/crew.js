export const CREW_SCREENS = [
  { route: 'Today', isTab: true },
  { route: 'Schedule', isTab: true },
  { route: 'Inventory', isTab: true },
  { route: 'More', isTab: true, states: ['filled'] },
  { route: 'JobDetail', getParams: ({ job }) => ({ jobId: job.id }) },
  { route: 'CrewInstallation', getParams: ({ job }) => ({ job }) },
  { route: 'LoadList' },
  { route: 'Sync', states: ['empty', 'offline'] },
].map((screen) => ({ ...screen, role: 'crew' }));
