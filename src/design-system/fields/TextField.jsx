import { useContext, useId, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../components/Text';
import { SheetContext } from '../sheets/contexts';
import { useTheme } from '../theme/ThemeContext';
import { Field } from './Field';
import { useControlStyles } from './useControlStyles';

function Affix({ content }) {
  if (typeof content !== 'string') return content;
  return (
    <Text variant="bodyLarge" color="textSecondary">
      {content}
    </Text>
  );
}

/** `prefix` and `suffix` are strings or nodes. Other props, including `ref`, go to the input. */
export function TextField({
  label,
  hint,
  error,
  optional,
  placeholder,
  prefix,
  suffix,
  icon: Icon,
  multiline = false,
  editable = true,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const styles = useControlStyles();
  const { colors, isDark } = useTheme();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(SheetContext)?.TextInput ?? TextInput;
  const message = error || hint;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      optional={optional}
      messageId={messageId}
      style={style}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          !editable && styles.readOnly,
        ]}
      >
        {Icon && <Icon size={18} color={colors.textTertiary} />}
        <Affix content={prefix} />
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={message ? messageId : undefined}
          accessibilityHint={message}
          multiline={multiline}
          editable={editable}
          // An example in a read-only field would pass for its value.
          placeholder={editable ? placeholder : 'Not set'}
          placeholderTextColor={editable ? colors.textTertiary : colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multilineInput, inputStyle]}
          {...props}
        />
        <Affix content={suffix} />
      </View>
    </Field>
  );
}
