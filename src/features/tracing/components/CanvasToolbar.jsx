import Eraser from 'lucide-react-native/icons/eraser';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';
import { createThemedStyles, IconButton } from '../../../design-system';

export const TOOLBAR_HEIGHT = 60;
const ZOOM_STEP = 1.8;

/** A button of the toolbar. With a boolean `isActive` it is a switch. */
export function ToolButton({ isActive, ...props }) {
  return (
    <IconButton
      role={isActive === undefined ? 'button' : 'switch'}
      aria-checked={isActive}
      variant={isActive ? 'filled' : 'plain'}
      color="onNight"
      {...props}
    />
  );
}

/** Floats `ToolGroup`s along the bottom of its parent. */
export function Toolbar({ children }) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

export function ToolGroup(props) {
  return <View {...props} style={useStyles().group} />;
}

export function CanvasToolbar({ trace, onZoom, children }) {
  const isErasing = trace.mode === 'erase';
  return (
    <Toolbar>
      <ToolGroup>
        <ToolButton icon={Undo2} label="Undo" disabled={!trace.canUndo} onPress={trace.undo} />
        <ToolButton icon={Redo2} label="Redo" disabled={!trace.canRedo} onPress={trace.redo} />
        <ToolButton
          icon={Eraser}
          label="Eraser"
          isActive={isErasing}
          disabled={!isErasing && trace.shapes.length === 0}
          onPress={trace.toggleEraser}
        />
        {children}
      </ToolGroup>
      <ToolGroup>
        <ToolButton icon={ZoomOut} label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
        <ToolButton icon={ZoomIn} label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      </ToolGroup>
    </Toolbar>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  toolbar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  group: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
