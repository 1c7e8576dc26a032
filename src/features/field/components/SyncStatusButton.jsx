import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { createThemedStyles, Text, Touchable, useTheme } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { useOperations } from '../../../offline/QueueProvider';
import { filterByStatus, getSyncStatus } from '../../../offline/syncStatus';

const APPEARANCES = {
  sent: { tone: 'success', Icon: CloudCheck, getLabel: () => 'All sent' },
  pending: { tone: 'warning', Icon: CloudUpload, getLabel: (count) => `${count} pending` },
  failed: { tone: 'danger', Icon: CircleAlert, getLabel: (count) => `${count} not sent` },
};

/** The state of the queue, for a screen header. It opens the sync screen. */
export function SyncStatusButton() {
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const operations = useOperations();
  const status = getSyncStatus(operations);
  const { tone, Icon, getLabel } = APPEARANCES[status];
  const { text, tint, border } = tones[tone];
  const label = getLabel(filterByStatus(operations, status).length);

  return (
    <Touchable
      aria-label={`Sync, ${label}`}
      onPress={() => navigation.navigate(ROUTES.Sync)}
      style={[styles.pill, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon size={18} color={text} />
      <Text variant="label" color={tone} tabular>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
}));
