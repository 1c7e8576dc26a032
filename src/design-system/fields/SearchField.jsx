import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/IconButton';
import { TextField } from './TextField';

const DEBOUNCE_MS = 250;

/** Holds its own text and calls `onSearch` with the trimmed query after typing pauses. */
export function SearchField({
  onSearch,
  placeholder = 'Search',
  label = placeholder,
  defaultValue = '',
  ...props
}) {
  const [text, setText] = useState(defaultValue);
  const timeoutRef = useRef(null);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function searchNow(nextText) {
    clearTimeout(timeoutRef.current);
    setText(nextText);
    onSearch(nextText.trim());
  }

  function handleChangeText(nextText) {
    clearTimeout(timeoutRef.current);
    setText(nextText);
    timeoutRef.current = setTimeout(() => onSearch(nextText.trim()), DEBOUNCE_MS);
  }

  return (
    <TextField
      role="searchbox"
      aria-label={label}
      icon={Search}
      placeholder={placeholder}
      value={text}
      onChangeText={handleChangeText}
      onSubmitEditing={() => searchNow(text)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      suffix={
        text !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            onPress={() => searchNow('')}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -12 } });
