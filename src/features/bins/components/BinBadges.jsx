import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';
import { Badge, createThemedStyles } from '../../../design-system';
import { SyncBadge } from '../../../offline/SyncBadge';
import { BIN_CONDITIONS, BIN_STATUSES } from '../describeBin';

export function BinBadges({ bin, style }) {
  const styles = useStyles();
  const status = BIN_STATUSES[bin.status];
  return (
    <View style={[styles.badges, style]}>
      <Badge label={status.label} tone={status.tone} />
      {bin.condition !== 'good' && <Badge icon={Wrench} {...BIN_CONDITIONS[bin.condition]} />}
      <SyncBadge status={bin.syncStatus} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
