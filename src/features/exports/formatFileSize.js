const UNITS = [
  { name: 'GB', bytes: 1e9 },
  { name: 'MB', bytes: 1e6 },
];

/** "840 KB" or "1.2 GB", in decimal units as phones show them. */
export function formatFileSize(sizeBytes) {
  const unit = UNITS.find(({ bytes }) => sizeBytes >= bytes);
  if (!unit) return `${Math.ceil(sizeBytes / 1e3)} KB`;
  return `${Number((sizeBytes / unit.bytes).toFixed(1))} ${unit.name}`;
}
