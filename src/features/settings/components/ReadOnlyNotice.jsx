import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '../../../design-system';
import { useIsAdmin } from '../hooks/useIsAdmin';

export function ReadOnlyNotice() {
  if (useIsAdmin()) return null;
  return <Notice icon={Lock} message="Only admins can change settings." />;
}
