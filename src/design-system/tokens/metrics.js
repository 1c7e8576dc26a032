export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  field: 48,
  crewTarget: 56,
  contentMaxWidth: 720,
  sheetMaxWidth: 560,
};

export const motion = {
  fastMs: 160,
  standardMs: 240,
  slowMs: 320,
  staggerMs: 40,
  pressScale: 0.97,
};
