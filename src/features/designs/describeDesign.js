import { COLOURS, LIGHT_TYPES } from './lightOptions';

/** Names a design, or a scene: "Candy cane C9". */
export function formatDesignTitle({ colour, lightType }) {
  return `${COLOURS[colour].label} ${LIGHT_TYPES[lightType].noun}`;
}
