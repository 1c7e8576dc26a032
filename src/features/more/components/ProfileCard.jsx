import Building2 from 'lucide-react-native/icons/building-2';
import { View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import {
  Avatar,
  Badge,
  Card,
  createThemedStyles,
  Divider,
  IconTile,
  Text,
} from '../../../design-system';
import { ROLE_LABELS } from '../../../lib/roles';

const COMPANY_ICON_SIZE = 32;

export function ProfileCard({ user, company }) {
  const styles = useStyles();
  const resolveMediaUrl = useMediaUrl();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={user.name} size={52} />
        <View style={styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {user.name}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
      </View>
      <Divider />
      <View style={styles.row}>
        {company.logo ? (
          <Avatar
            name={company.name}
            uri={resolveMediaUrl(company.logo.thumbnailUrl)}
            size={COMPANY_ICON_SIZE}
          />
        ) : (
          <IconTile icon={Building2} size={COMPANY_ICON_SIZE} />
        )}
        <Text variant="bodyStrong" numberOfLines={2} style={styles.text}>
          {company.name}
        </Text>
        <Badge label={ROLE_LABELS[user.role]} tone="primary" />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
