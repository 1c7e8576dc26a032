export const ROLE_LABELS = {
  admin: 'Admin',
  staff: 'Office',
  crew: 'Crew',
  client: 'Client',
};
