import Truck from 'lucide-react-native/icons/truck';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../../design-system';
import { CREW_COLOURS } from '../crewColours';

export function CrewDot({ crew }) {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: CREW_COLOURS[crew.colour].hex }]} />;
}

export function CrewTile({ crew }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: CREW_COLOURS[crew.colour].hex }]}>
      <Truck size={18} color={colors.onFill} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
}));
