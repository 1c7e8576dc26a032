import { useProfile } from '../../../app/useProfile';

export function useIsAdmin() {
  return useProfile().user.role === 'admin';
}
