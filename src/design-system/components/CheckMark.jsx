import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';

/** The indicator of a row whose role is `checkbox`. */
export function CheckMark({ isChecked }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.onFill} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.controlOff,
  },
  checkedBox: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
}));
