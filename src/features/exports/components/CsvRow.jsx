import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';
import { useCsvExport } from '../../../api/useCsvExport';
import { MenuRow, useTheme } from '../../../design-system';
import { usePendingAction } from '../../../forms/usePendingAction';

/** A row that shares the CSV `file`, which is `{ path, fileName }`. */
export function CsvRow({ file, title, ...rowProps }) {
  const { colors } = useTheme();
  const exportCsv = useCsvExport();
  const { pendingAction, runAction } = usePendingAction();

  return (
    <MenuRow
      {...rowProps}
      title={title}
      aria-busy={Boolean(pendingAction)}
      trailing={
        pendingAction ? (
          <ActivityIndicator aria-label="Exporting" color={colors.primary} />
        ) : (
          <Share size={20} color={colors.primary} />
        )
      }
      onPress={() =>
        runAction('export', () => exportCsv({ ...file, subject: title.toLowerCase() }))
      }
    />
  );
}
