export const OWNERSHIPS = {
  leased: { label: 'Leased', hint: 'You keep the lights. A renewal starts from these prices.' },
  sold: { label: 'Sold', hint: 'The client keeps the lights, and renews at your renewal prices.' },
};
