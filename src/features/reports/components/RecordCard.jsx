import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, MenuRow, Text } from '../../../design-system';

/** A record with its share of a figure as `value`. It opens `routeName` with `params`. */
export function RecordCard({ value, caption, routeName, params, ...props }) {
  const navigation = useNavigation();
  return (
    <Card padded={false}>
      <MenuRow
        {...props}
        onPress={() => navigation.navigate(routeName, params)}
        trailing={
          <View>
            <Text variant="bodyStrong" align="right" tabular>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" align="right">
              {caption}
            </Text>
          </View>
        }
      />
    </Card>
  );
}
