import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CanvasSurface } from './CanvasSurface';

/**
 * A zoomable photo on which the user traces shapes. It fills its parent; render it inside
 * `DarkThemeScope`, and keep the height of its siblings constant so that the photo stays still.
 *
 * @param {object} props
 * @param {{ uri: string, width: number, height: number }} props.photo The stored photo.
 * @param {object} props.trace The result of `useTrace`.
 * @param {object} [props.newShape] The fields, such as `{ kind: 'line' }`, of the shape that a tap
 *   on an empty spot starts. Without it, such a tap clears the selection.
 * @param {boolean} [props.isSelectable] When false, a tap near a shape starts `newShape` instead of
 *   selecting it. A garage door is often within a finger's width of the eave above it.
 * @param {(shape) => { color: string, label?: string, isDashed?: boolean }} props.describeShape
 * @param {(segment, shape) => Promise} [props.snapSegment] Called with `[start, end]` for each
 *   tapped segment. It resolves to the adjusted `[start, end]`, which is applied as one undo step,
 *   or to null. It reports its own failures and must not reject.
 * @param {import('react').ReactNode} [props.tools] Up to two more `ToolButton`s for the toolbar.
 */
export function TraceCanvas(props) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another one can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="trace-canvas" onLayout={handleLayout} style={styles.canvas}>
      {size && <CanvasSurface size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });
