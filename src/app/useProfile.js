import { useSelector } from 'react-redux';
import { selectProfile } from './sessionSlice';

/** Returns `{ user, company, accounts }`. It is null only when signed out or behind a link. */
export function useProfile() {
  return useSelector(selectProfile);
}

/** Returns the signed-in company's time zone, for the functions in `lib/dates.js`. */
export function useTimeZone() {
  return useProfile().company.timeZone;
}
