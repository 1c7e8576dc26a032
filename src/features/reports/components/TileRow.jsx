import { View } from 'react-native';
import { useTheme } from '../../../design-system';

export function TileRow({ children }) {
  const { spacing } = useTheme();
  return <View style={{ flexDirection: 'row', gap: spacing.md }}>{children}</View>;
}
