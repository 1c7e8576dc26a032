import Copy from 'lucide-react-native/icons/copy';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Avatar, Badge, Card, createThemedStyles, IconTile, Text } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { formatPhone } from '../../../lib/phone';
import { formatPropertyCount } from '../importText';

const LEADING_SIZE = 40;
const OUTCOME_ICONS = {
  problem: { icon: TriangleAlert, tone: 'warning' },
  duplicate: { icon: Copy, tone: 'info' },
  skipped: { icon: Minus, tone: 'neutral' },
};

function listDetailLines({ emails: [email], phones: [phone], properties: [property] }) {
  return [property?.address, phone && formatPhone(phone), email].filter(Boolean);
}

function listBadgeLabels({ isInactive, properties }) {
  const [{ lastSeasonPrice = null, binNumbers } = {}] = properties;
  return [
    isInactive && 'Inactive',
    properties.length > 1 && formatPropertyCount(properties.length),
    lastSeasonPrice !== null && `${formatCurrency(lastSeasonPrice)} last season`,
    binNumbers?.length && `Bin ${binNumbers.join(', ')}`,
  ].filter(Boolean);
}

function DraftDetails({ draft }) {
  const styles = useStyles();
  const badgeLabels = listBadgeLabels(draft);
  return (
    <>
      {listDetailLines(draft).map((line) => (
        <Text key={line} variant="footnote" color="textSecondary" numberOfLines={2}>
          {line}
        </Text>
      ))}
      {badgeLabels.length > 0 && (
        <View style={styles.badges}>
          {badgeLabels.map((label) => (
            <Badge key={label} label={label} tone="neutral" />
          ))}
        </View>
      )}
    </>
  );
}

export function ImportEntryCard({ entry }) {
  const styles = useStyles();
  const { name, rowNumber, outcome, message, draft } = entry;
  return (
    <Card accessible style={styles.card}>
      {draft ? (
        <Avatar name={name} size={LEADING_SIZE} />
      ) : (
        <IconTile {...OUTCOME_ICONS[outcome]} size={LEADING_SIZE} />
      )}
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.body}>
            {name || 'No name'}
          </Text>
          <Text variant="caption" color="textTertiary" tabular>
            {`Row ${rowNumber}`}
          </Text>
        </View>
        {draft ? (
          <DraftDetails draft={draft} />
        ) : (
          <Text variant="footnote" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  body: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
}));
