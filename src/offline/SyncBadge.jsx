import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Badge } from '../design-system';

const BADGES = {
  pending: { label: 'Pending', tone: 'warning', icon: CloudUpload },
  failed: { label: 'Not sent', tone: 'danger', icon: CircleAlert },
};

/** Marks an unsent record. Renders nothing for any other `status`. */
export function SyncBadge({ status, style }) {
  return status in BADGES ? <Badge {...BADGES[status]} style={style} /> : null;
}
