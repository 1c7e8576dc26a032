import { Platform } from 'react-native';
import { FormTextField } from '../../../design-system';

// A decimal pad lacks ' and ". Android has no keypad with both, so it gets the full keyboard.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' });

export function LengthField(props) {
  return (
    <FormTextField
      placeholder={`12.5 or 12' 6"`}
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
