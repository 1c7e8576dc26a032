export const LIGHT_TYPES = [
  { value: 'c9', label: 'C9' },
  { value: 'c7', label: 'C7' },
  { value: 'mini', label: 'Mini' },
  { value: 'icicle', label: 'Icicle' },
  { value: 'permanent', label: 'Permanent' },
];

export function getLightTypeLabel(value) {
  return LIGHT_TYPES.find((lightType) => lightType.value === value)?.label;
}
