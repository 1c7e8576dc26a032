import Magnet from 'lucide-react-native/icons/magnet';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { ActivityIndicator } from 'react-native';
import { ToolButton } from './CanvasToolbar';

/** The `tools` of a `TraceCanvas`, for the result of `useRooflineTools`. */
export function RooflineToolButtons({ tools }) {
  return (
    <>
      <ToolButton
        icon={Magnet}
        label="Snap to edges"
        isActive={tools.isSnapping}
        onPress={tools.toggleSnapping}
      />
      <ToolButton
        icon={tools.isSuggesting ? Spinner : WandSparkles}
        label="Suggest rooflines"
        aria-busy={tools.isSuggesting}
        disabled={tools.isSuggesting}
        onPress={tools.suggestAndReport}
      />
    </>
  );
}

function Spinner({ color }) {
  return <ActivityIndicator aria-hidden size="small" color={color} />;
}
