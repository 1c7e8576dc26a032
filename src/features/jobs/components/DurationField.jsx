import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { createThemedStyles, Field, IconButton, Text } from '../../../design-system';
import { formatDuration, MINUTES_PER_DAY } from '../../../lib/timeOfDay';

const STEP_MINUTES = 15;

export function DurationField({ value, onChange, hint }) {
  const styles = useStyles();
  return (
    <Field label="Time on site" hint={hint}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label="15 minutes less"
          variant="plain"
          color="primary"
          disabled={value <= STEP_MINUTES}
          onPress={() => onChange(value - STEP_MINUTES)}
        />
        <Text variant="bodyLarge" align="center" tabular aria-live="polite" style={styles.value}>
          {formatDuration(value)}
        </Text>
        <IconButton
          icon={Plus}
          label="15 minutes more"
          variant="plain"
          color="primary"
          disabled={value + STEP_MINUTES > MINUTES_PER_DAY}
          onPress={() => onChange(value + STEP_MINUTES)}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  value: { flex: 1 },
}));
