/** The centered column that a portal page's hero text, content and footer share. */
export const PAGE_COLUMN = { width: '100%', maxWidth: 1120, alignSelf: 'center' };

/** The width of the second column in a wide window. */
export const ASIDE_WIDTH = 400;
