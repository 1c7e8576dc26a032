import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import Percent from 'lucide-react-native/icons/percent';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useProfile } from '../../../app/useProfile';
import {
  createThemedStyles,
  MenuGroup,
  MenuRow,
  ProgressMeter,
  Text,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

/** `field` is a flag of `dashboard.setup`. The last step has none, since it ends the checklist. */
const STEPS = [
  {
    title: 'Add your company details',
    field: 'hasContactDetails',
    icon: Building2,
    route: ROUTES.CompanyProfile,
    isAdminOnly: true,
  },
  {
    title: 'Set your sales tax rate',
    field: 'hasTaxRate',
    icon: Percent,
    route: ROUTES.BillingSettings,
    isAdminOnly: true,
  },
  {
    title: 'Invite your team',
    field: 'hasTeam',
    icon: Users,
    route: ROUTES.Staff,
    isAdminOnly: true,
  },
  {
    title: 'Import or add your clients',
    field: 'hasClient',
    icon: FileUp,
    route: ROUTES.ImportClients,
  },
  { title: 'Add your first lead', field: 'hasLead', icon: UserPlus, route: ROUTES.NewLead },
  { title: 'Send your first proposal', icon: Send, route: ROUTES.EstimateEditor },
];

export function SetupCard({ dashboard: { setup } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { user } = useProfile();
  if (!setup) return null;

  const steps = STEPS.filter((step) => !step.isAdminOnly || user.role === 'admin');
  const doneCount = steps.filter((step) => setup[step.field]).length;

  return (
    <MenuGroup>
      <View style={styles.header}>
        <View>
          <Text role="heading" aria-level={2} variant="heading">
            Get ready for the season
          </Text>
          <Text variant="footnote" color="textSecondary">
            {`${doneCount} of ${steps.length} steps done`}
          </Text>
        </View>
        <ProgressMeter value={doneCount} max={steps.length} label="Set-up progress" />
      </View>
      {steps.map(({ title, field, icon, route }) => (
        <MenuRow
          key={title}
          title={title}
          onPress={() => navigation.navigate(route)}
          {...(setup[field] ? { icon: Check, tone: 'success', value: 'Done' } : { icon })}
        />
      ))}
    </MenuGroup>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, padding: spacing.lg },
}));
