const FRONT_DOOR_HEIGHT_FEET = 80 / 12;

export const EDGE_PRESETS = [
  { name: 'Double garage door', feet: 16 },
  { name: 'Front door height', feet: FRONT_DOOR_HEIGHT_FEET },
  { name: 'Single garage door', feet: 8 },
  { name: 'Single garage door', feet: 9 },
];

// A front door is left out: it is too narrow to show how a wall recedes.
export const RECTANGLE_PRESETS = [
  { name: 'Double garage door', feet: 16, heightFeet: 7 },
  { name: 'Double garage door', feet: 16, heightFeet: 8 },
  { name: 'Single garage door', feet: 8, heightFeet: 7 },
  { name: 'Single garage door', feet: 9, heightFeet: 7 },
];
