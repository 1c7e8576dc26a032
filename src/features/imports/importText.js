import { formatCount } from '../../lib/numbers';

const ALPHABET_LENGTH = 26;

export const FIELD_OPTIONS = [
  { value: null, label: "Don't import" },
  { value: 'name', label: 'Full name' },
  { value: 'first_name', label: 'First name' },
  { value: 'middle_name', label: 'Middle name' },
  { value: 'last_name', label: 'Last name' },
  { value: 'company', label: 'Company', description: 'Used when a row has no name' },
  { value: 'email', label: 'Email' },
  { value: 'phone', label: 'Phone' },
  { value: 'address', label: 'Full address' },
  { value: 'street', label: 'Street' },
  { value: 'unit', label: 'Apartment or suite' },
  { value: 'city', label: 'City' },
  { value: 'state', label: 'State' },
  { value: 'zip', label: 'ZIP code' },
  { value: 'notes', label: 'Notes', description: 'Several columns can go into the notes' },
  { value: 'last_season_price', label: "Last season's price", description: 'Before tax' },
  { value: 'bin', label: 'Storage bin' },
  { value: 'status', label: 'Status', description: 'Active or Inactive' },
  { value: 'inactive', label: 'Archived', description: 'Yes makes the client Inactive' },
  { value: 'latitude', label: 'Latitude' },
  { value: 'longitude', label: 'Longitude' },
  { value: 'coordinates', label: 'Coordinates', description: 'Latitude and longitude together' },
  { value: 'client_id', label: 'Client number', description: "Groups one client's rows" },
];

export function getFieldLabel(field) {
  return FIELD_OPTIONS.find((option) => option.value === field)?.label;
}

/** 0 -> "A", 26 -> "AA", as a spreadsheet labels its columns. */
function formatColumnLetters(index) {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % ALPHABET_LENGTH));
  const prefixIndex = Math.floor(index / ALPHABET_LENGTH) - 1;
  return prefixIndex < 0 ? letter : formatColumnLetters(prefixIndex) + letter;
}

export function getColumnTitle({ header, index }) {
  return header || `Column ${formatColumnLetters(index)}`;
}

export function formatPropertyCount(count) {
  return formatCount(count, 'property', 'properties');
}
