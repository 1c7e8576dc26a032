import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../theme/ThemeContext';
import { Field } from './Field';
import { useControlStyles } from './useControlStyles';

/** A field that shows `valueLabel` and calls `onPress` to open a picker, such as a date sheet. */
export function PickerField({
  label,
  hint,
  error,
  optional,
  valueLabel,
  placeholder = 'Select',
  icon: Icon = ChevronDown,
  style,
  ...props
}) {
  const styles = useControlStyles();
  const { colors } = useTheme();
  return (
    <Field label={label} hint={hint} error={error} optional={optional} style={style}>
      <Touchable
        aria-label={valueLabel ? `${label}, ${valueLabel}` : label}
        accessibilityHint={error || hint}
        pressScale={1}
        style={[styles.box, Boolean(error) && styles.invalid]}
        {...props}
      >
        <Text
          variant="bodyLarge"
          color={valueLabel ? 'text' : 'textTertiary'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueLabel || placeholder}
        </Text>
        <Icon size={18} color={colors.textTertiary} />
      </Touchable>
    </Field>
  );
}
