import { View } from 'react-native';
import { Divider } from '../../../design-system';
import { LineItemSummary } from './LineItemSummary';

/** Read-only lines with dividers. It has no card or horizontal padding of its own. */
export function LineItemList({ items, style }) {
  return (
    <View role="list" style={style}>
      {items.map((item, index) => (
        // Saved lines have no id, and their order is fixed.
        <View key={index} role="listitem">
          {index > 0 && <Divider />}
          <LineItemSummary item={item} />
        </View>
      ))}
    </View>
  );
}
