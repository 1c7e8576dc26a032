import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Button } from '../../../design-system';

/** Takes Button props. While `isSaved`, it is a disabled but legible status. */
export function SaveButton({ isSaved, label = 'Save', savedLabel = 'Saved', ...props }) {
  if (isSaved) {
    return (
      <Button
        label={savedLabel}
        icon={Check}
        variant="ghost"
        size="small"
        disabled
        disabledOpacity={1}
        style={styles.button}
      />
    );
  }
  return <Button label={label} variant="secondary" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { minWidth: 96 } });
