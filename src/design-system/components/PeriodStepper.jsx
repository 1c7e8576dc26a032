import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { IconButton } from './IconButton';

/** Arrows around `children`. `unit` is "day" or "week"; `onStep` takes -1 or 1. */
export function PeriodStepper({ unit, hasNext = true, onStep, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        variant="plain"
        onPress={() => onStep(-1)}
      />
      <View style={styles.content}>{children}</View>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        variant="plain"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  row: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, justifyContent: 'center' },
}));
