import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { View } from 'react-native';
import {
  Card,
  createThemedStyles,
  IconTile,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { ROUTES } from '../../../navigation/routeNames';
import { formatBinLocation } from '../describeBin';
import { BinBadges } from './BinBadges';

export function BinIcon({ bin, size }) {
  const isOut = bin.status === 'out';
  return (
    <IconTile icon={isOut ? PackageOpen : Archive} tone={isOut ? 'info' : 'primary'} size={size} />
  );
}

/** A row of a card. `subtitle` defaults to the bin's contents. */
export function BinRow({ bin, subtitle = bin.contents, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable role="button" style={styles.row} onPress={onPress}>
      <BinIcon bin={bin} />
      <View style={styles.body}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {formatBinLocation(bin)}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        <BinBadges bin={bin} style={styles.badges} />
      </View>
      <ChevronRight size={18} color={colors.textTertiary} />
    </Touchable>
  );
}

/** A bin with its owner, for the office's list and search results. */
export function BinCard({ bin }) {
  const navigation = useNavigation();
  const { client, address } = bin.property;
  return (
    <Card padded={false}>
      <BinRow
        bin={bin}
        subtitle={`${client.name} · ${formatStreet(address)}`}
        onPress={() => navigation.navigate(ROUTES.StorageBin, { binId: bin.id })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  badges: { marginTop: 6 },
}));
