import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { createThemedStyles, Field, Text, useTheme } from '../../../design-system';
import { CODE_LENGTH, extractCode } from '../schemas';

const LABEL = 'Six-digit code';
const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** One box per digit, drawn under a single input so that paste and code autofill work. */
export function CodeField({ control, name, onComplete }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text) {
    const code = extractCode(text);
    onChange(code);
    // Resubmitting an unchanged code would use up one of its five attempts.
    if (code.length === CODE_LENGTH && code !== value) onComplete();
  }

  return (
    <Field label={LABEL} error={error?.message}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                Boolean(error) && styles.invalidBox,
                isFocused && index === activeIndex && styles.activeBox,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={LABEL}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  invalidBox: { borderColor: colors.danger },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
