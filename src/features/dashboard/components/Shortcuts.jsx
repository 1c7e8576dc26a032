import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import Ruler from 'lucide-react-native/icons/ruler';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { View } from 'react-native';
import { createThemedStyles, QuickAction } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

/** The modules that have no tab, four to a row. */
const SHORTCUTS = [
  { label: 'New lead', icon: UserPlus, tone: 'primary', route: ROUTES.NewLead },
  { label: 'Measure', icon: Ruler, tone: 'info', route: ROUTES.QuickMeasure },
  { label: 'Estimates', icon: FileText, tone: 'warning', route: ROUTES.Estimates },
  { label: 'Invoices', icon: Receipt, tone: 'success', route: ROUTES.Invoices },
];

export function Shortcuts() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ route, ...action }) => (
        <View key={route} style={styles.cell}>
          <QuickAction {...action} onPress={() => navigation.navigate(route)} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { flexDirection: 'row', width: '25%' },
}));
