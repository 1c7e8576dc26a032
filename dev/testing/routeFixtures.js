export const CREW = {
  id: 'crew-1',
  name: 'North crew',
  colour: 'violet',
  workDays: [1, 2, 3, 4, 5],
  workStart: '08:00',
  workEnd: '17:00',
};

export function createStop(jobId, clientName, fields) {
  return {
    jobId,
    clientName,
    type: 'install',
    status: 'scheduled',
    address: '12 Elm St',
    location: { lat: 41.9, lng: -87.6 },
    windowStart: '2026-11-02T14:00:00Z',
    windowEnd: '2026-11-02T23:00:00Z',
    arrival: '2026-11-02T14:15:00Z',
    durationMinutes: 60,
    driveMinutes: 15,
    lateMinutes: 0,
    ...fields,
  };
}

export function createRoute(stops, fields) {
  return {
    date: '2026-11-02',
    crewId: CREW.id,
    base: { lat: 41.8, lng: -87.6 },
    stops,
    jobIds: stops.map((stop) => stop.jobId),
    skipped: [],
    driveMinutes: 45,
    returnDriveMinutes: 15,
    departure: '2026-11-02T14:00:00Z',
    finish: '2026-11-02T17:00:00Z',
    overtimeMinutes: 0,
    ...fields,
  };
}
