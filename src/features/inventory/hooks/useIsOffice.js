import { useProfile } from '../../../app/useProfile';

/** Crews may read stock and transfer it. Everything else is for admins and office staff. */
export function useIsOffice() {
  return useProfile().user.role !== 'crew';
}
