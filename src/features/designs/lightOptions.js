/** The choices of a design, keyed by the API's values. Hex values are for swatches only. */

export const LIGHT_TYPES = {
  c9: { label: 'C9', noun: 'C9' },
  c7: { label: 'C7', noun: 'C7' },
  mini: { label: 'Mini', noun: 'minis' },
  icicle: { label: 'Icicle', noun: 'icicles' },
  permanent: { label: 'Permanent', noun: 'permanent' },
};

export const BULB_COLOURS = {
  warm_white: { label: 'Warm white', hex: '#FFD58A' },
  cool_white: { label: 'Cool white', hex: '#EAF4FF' },
  red: { label: 'Red', hex: '#FF3B3B' },
  green: { label: 'Green', hex: '#22D869' },
  blue: { label: 'Blue', hex: '#3D7BFF' },
  amber: { label: 'Amber', hex: '#FFA724' },
  orange: { label: 'Orange', hex: '#FF7420' },
  yellow: { label: 'Yellow', hex: '#FFE03D' },
  purple: { label: 'Purple', hex: '#A259FF' },
  pink: { label: 'Pink', hex: '#FF5FA8' },
  teal: { label: 'Teal', hex: '#1FD9CF' },
};

const PRESETS = {
  multicolour: { label: 'Multicolor', sequence: ['red', 'green', 'amber', 'blue', 'yellow'] },
  candy_cane: { label: 'Candy cane', sequence: ['red', 'cool_white'] },
  red_green: { label: 'Red and green', sequence: ['red', 'green'] },
  winter: { label: 'Winter', sequence: ['blue', 'cool_white'] },
  patriotic: { label: 'Patriotic', sequence: ['red', 'cool_white', 'blue'] },
  halloween: { label: 'Halloween', sequence: ['orange', 'purple'] },
};

export const COLOURS = { ...BULB_COLOURS, ...PRESETS, custom: { label: 'Custom' } };

export const PATTERNS = { solid: 'Solid', alternating: 'Alternating', blocks: 'Blocks' };
export const ANIMATIONS = { none: 'Steady', twinkle: 'Twinkle', chase: 'Chase', fade: 'Fade' };

export const DEFAULT_STYLE = {
  lightType: 'c9',
  colour: 'warm_white',
  customColours: [],
  pattern: 'solid',
  animation: 'none',
};

/** Returns the bulb colours of a palette, which is `{ colour, customColours, pattern }`. */
export function getColourSequence({ colour, customColours }) {
  return colour === 'custom' ? customColours : (PRESETS[colour]?.sequence ?? [colour]);
}

/** Also sets a pattern that shows every colour, since `solid` shows only the first. */
export function changeColour(palette, colour, customColours = palette.customColours) {
  if (getColourSequence({ colour, customColours }).length === 1) {
    return { colour, customColours, pattern: 'solid' };
  }
  const pattern = palette.pattern === 'solid' ? 'alternating' : palette.pattern;
  return { colour, customColours, pattern };
}
