export const SITE = { lat: 41.88, lng: -87.63 };

/** Creates today's install at SITE for Dana Whitfield, assigned to the user of `crewApi`. */
export async function createCrewJob(api, crewApi) {
  const { user } = await crewApi.get('/auth/me');
  const { today } = await api.get('/dashboard');
  const crew = await api.post('/crews', { name: 'North crew', memberIds: [user.id] });
  const { id: clientId } = await api.post('/clients', { name: 'Dana Whitfield' });
  const property = await api.post('/properties', { clientId, address: '12 Elm St', ...SITE });
  const window = { start: `${today}T09:00`, end: `${today}T11:00` };
  return api.post('/jobs', { clientId, propertyId: property.id, crewId: crew.id, ...window });
}
