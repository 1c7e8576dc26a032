import { View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { Badge, Card, createThemedStyles, Photo, Text } from '../../../design-system';
import { formatDesignTitle } from '../describeDesign';
import { ANIMATIONS } from '../lightOptions';

function getStatus({ approvedAt, sentAt }) {
  if (approvedAt) return { label: 'Approved', tone: 'success' };
  return sentAt ? { label: 'Sent', tone: 'info' } : null;
}

/** Saved designs as two columns of pictures. */
export function DesignGrid({ designs, onPress }) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();

  return (
    <View style={styles.grid}>
      {designs.map((design) => {
        const status = getStatus(design);
        return (
          <View key={design.id} style={styles.cell}>
            <Card padded={false} onPress={() => onPress(design)}>
              <Photo uri={getMediaUrl(design.mockup.thumbnailUrl)} aspectRatio={3 / 2} radius={0} />
              <View style={styles.body}>
                <Text variant="label" numberOfLines={1}>
                  {formatDesignTitle(design)}
                </Text>
                <View style={styles.details}>
                  <Text variant="caption" color="textSecondary">
                    {ANIMATIONS[design.animation]}
                  </Text>
                  {status && <Badge {...status} />}
                </View>
              </View>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  cell: { width: '48.3%' },
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 24,
  },
}));
