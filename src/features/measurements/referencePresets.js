const FRONT_DOOR_HEIGHT_FEET = 80 / 12;

export const EDGE_PRESETS = [
  { name: 'Double garage door', caption: 'Double garage', feet: 16 },
  { name: 'Front door', caption: 'Front door height', feet: FRONT_DOOR_HEIGHT_FEET },
  { name: 'Single garage door', caption: 'Single garage', feet: 8 },
  { name: 'Single garage door', caption: 'Single garage', feet: 9 },
];

// A front door is left out: it is too narrow to show how a wall recedes.
export const RECTANGLE_PRESETS = [
  { name: 'Double garage door', caption: 'Double garage', feet: 16, heightFeet: 7 },
  { name: 'Double garage door', caption: 'Tall double garage', feet: 16, heightFeet: 8 },
  { name: 'Single garage door', caption: 'Single garage', feet: 8, heightFeet: 7 },
  { name: 'Single garage door', caption: 'Single garage', feet: 9, heightFeet: 7 },
];
