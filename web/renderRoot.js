import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import './fonts.css';

// BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web has only its old name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

export function renderRoot(element) {
  createRoot(document.getElementById('root')).render(element);
}
