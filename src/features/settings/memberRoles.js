import Briefcase from 'lucide-react-native/icons/briefcase';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ROLE_LABELS } from '../../lib/roles';

export const MEMBER_ROLES = [
  {
    value: 'admin',
    label: ROLE_LABELS.admin,
    description: 'Everything, including settings and staff',
    icon: ShieldCheck,
    tone: 'primary',
  },
  {
    value: 'staff',
    label: ROLE_LABELS.staff,
    description: 'Clients, estimates, invoices and payments',
    icon: Briefcase,
    tone: 'info',
  },
  {
    value: 'crew',
    label: ROLE_LABELS.crew,
    description: 'Only their own jobs, with no prices',
    icon: HardHat,
    tone: 'success',
  },
];

export function getMemberRole(value) {
  return MEMBER_ROLES.find((role) => role.value === value);
}
