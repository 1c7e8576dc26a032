export const LEAD_SOURCE_OPTIONS = [
  { value: 'referral', label: 'Referral' },
  { value: 'returning', label: 'Returning client' },
  { value: 'website', label: 'Website or search' },
  { value: 'social', label: 'Social media' },
  { value: 'yard_sign', label: 'Yard sign or truck' },
  { value: 'door_hanger', label: 'Door hanger or mailer' },
  { value: 'advertising', label: 'Advertising' },
  { value: 'other', label: 'Other' },
];

export function getLeadSourceLabel(leadSource) {
  return LEAD_SOURCE_OPTIONS.find((option) => option.value === leadSource)?.label;
}
