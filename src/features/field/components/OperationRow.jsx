import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { StyleSheet } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { MenuRow, Photo } from '../../../design-system';
import { OPERATION_KINDS } from '../../../offline/operationKinds';
import { useFileUri } from '../../../offline/pictures';
import { SyncBadge } from '../../../offline/SyncBadge';
import { formatRecordTime } from '../timeEntries';

const UNREADABLE_KIND = { label: 'Saved item', icon: FileQuestionMark };
const TONES = { pending: 'warning', failed: 'danger', sent: 'success' };

export function OperationRow({ operation: { kind, job, createdAt, filePath, status } }) {
  const timeZone = useTimeZone();
  const photoUri = useFileUri(filePath);
  const { label, icon } = OPERATION_KINDS[kind] ?? UNREADABLE_KIND;
  const details = [createdAt && formatRecordTime(createdAt, timeZone), job?.clientName];

  return (
    <MenuRow
      icon={icon}
      tone={TONES[status]}
      leading={photoUri ? <Photo uri={photoUri} style={styles.photo} /> : undefined}
      title={label}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={<SyncBadge status={status} />}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: 36, height: 36 } });
