import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeContext';

/**
 * Pads the safe-area `edges`. The bottom edge is off by default because ScrollContent, PagedList
 * and StickyFooter pad it themselves, which lets content scroll under the home indicator.
 */
export function Screen({ edges = ['top'], statusBarStyle, children, style, ...props }) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    flex: 1,
    backgroundColor: colors.background,
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[screenStyle, style]} {...props}>
      <StatusBar barStyle={statusBarStyle ?? (isDark ? 'light-content' : 'dark-content')} />
      {children}
    </View>
  );
}
