import { BILLING_SCREENS } from './billing';
import { CREW_SCREENS } from './crew';
import { OPERATIONS_SCREENS } from './operations';
import { PORTAL_SCREENS } from './portal';
import { REPORT_SCREENS } from './reports';
import { SALES_SCREENS } from './sales';
import { SEASON_SCREENS } from './season';
import { SETTINGS_SCREENS } from './settings';

/**
 * @typedef {object} Screen
 * @property {string} route A name from `ROUTES`.
 * @property {string | null} [role] "admin" by default; null is signed out.
 * @property {string} [variant] Tells apart several captures of one route.
 * @property {boolean} [isTab]
 * @property {Function} [getParams] Returns the route's params, given `findDemoRecords`' result.
 * @property {Function} [getUrl] Returns the page that a signed-out visitor opens.
 * @property {Function} [interact] Takes `(page, records)` and taps on from the opened screen.
 * @property {string} [resultRoute] The route that `interact` leads to, if it is another.
 * @property {string[]} [states] Keys of `STATES`; by default, all that apply.
 */

/** @type {Screen[]} */
export const SCREENS = [
  ...SALES_SCREENS,
  ...BILLING_SCREENS,
  ...OPERATIONS_SCREENS,
  ...SEASON_SCREENS,
  ...REPORT_SCREENS,
  ...SETTINGS_SCREENS,
  ...CREW_SCREENS,
  ...PORTAL_SCREENS,
];
