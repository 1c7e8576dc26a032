import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';
import {
  createThemedStyles,
  FloatingAddButton,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

export function CalendarFloatingActions({ date, crewId, unscheduledCount }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <>
      {unscheduledCount > 0 && (
        <View style={styles.anchor}>
          <Touchable onPress={() => navigation.navigate(ROUTES.Unscheduled)} style={styles.pill}>
            <Inbox size={18} color={colors.primary} />
            <Text variant="bodyStrong" color="primary">{`${unscheduledCount} unscheduled`}</Text>
          </Touchable>
        </View>
      )}
      <FloatingAddButton
        label="New job"
        onPress={() => navigation.navigate(ROUTES.JobForm, { date, crewId })}
      />
    </>
  );
}

const useStyles = createThemedStyles(
  ({ colors, contentColumn, radii, shadows, sizes, spacing }) => ({
    anchor: {
      ...contentColumn,
      position: 'absolute',
      bottom: 22,
      alignItems: 'flex-start',
      paddingHorizontal: spacing.lg,
      pointerEvents: 'box-none',
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.surfaceRaised,
      boxShadow: shadows.raised,
    },
  }),
);
