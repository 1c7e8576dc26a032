/** By the API's colour name. Each has 3:1 contrast on the light and on the dark surface. */
export const CREW_COLOURS = {
  violet: { label: 'Violet', hex: '#8B5CF6' },
  blue: { label: 'Blue', hex: '#3B82F6' },
  pink: { label: 'Pink', hex: '#EC4899' },
  orange: { label: 'Orange', hex: '#EA580C' },
  teal: { label: 'Teal', hex: '#0D9488' },
  red: { label: 'Red', hex: '#EF4444' },
  lime: { label: 'Green', hex: '#65A30D' },
  slate: { label: 'Gray', hex: '#64748B' },
};
