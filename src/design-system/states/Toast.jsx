import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { IconTile } from '../components/IconTile';
import { Text } from '../components/Text';
import { toneIcons } from '../components/toneIcons';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../tokens/metrics';

const VISIBILITY_MS = 3000;
const DANGER_VISIBILITY_MS = 6000;

/** `tone` is 'success', 'info', 'warning' or 'danger'. */
export function showToast({ tone = 'success', message }) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    props: { tone, message },
    visibilityTime: tone === 'danger' ? DANGER_VISIBILITY_MS : VISIBILITY_MS,
  });
}

function ToastCard({ tone, message, isVisible }) {
  const styles = useStyles();
  return (
    <View role="status" aria-hidden={!isVisible} style={styles.card}>
      <IconTile icon={toneIcons[tone]} tone={tone} size={32} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const toastConfig = {
  message: ({ props, isVisible }) => <ToastCard {...props} isVisible={isVisible} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: sizes.sheetMaxWidth,
    padding: 10,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
    // The toast overlaps the screen header, whose buttons must stay pressable.
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
