import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../theme/ThemeContext';

/** The main figure of a chart card. With `onPress` it is a button. */
export function ChartHeadline({ headline, caption, onPress }) {
  const { colors } = useTheme();
  const texts = (
    <View style={styles.texts}>
      <Text variant="title" tabular>
        {headline}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {caption}
      </Text>
    </View>
  );

  if (!onPress) return <View style={styles.row}>{texts}</View>;
  return (
    <Touchable aria-label={`${headline}, ${caption}`} onPress={onPress} style={styles.row}>
      {texts}
      <ChevronRight size={18} color={colors.textTertiary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
