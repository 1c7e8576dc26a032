import CircleX from 'lucide-react-native/icons/circle-x';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Send from 'lucide-react-native/icons/send';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { countDaysUntil } from '../../lib/dates';
import { formatCount } from '../../lib/numbers';

/** In board order. */
export const STAGES = [
  {
    value: 'new',
    label: 'New Lead',
    shortLabel: 'New',
    tone: 'primary',
    icon: UserPlus,
    isOpen: true,
    emptyMessage: 'Add a lead when someone asks about lights.',
  },
  {
    value: 'contacted',
    label: 'Contacted',
    shortLabel: 'Contacted',
    tone: 'info',
    icon: PhoneCall,
    isOpen: true,
    emptyMessage: "Hold a card and drag it here once you've spoken.",
  },
  {
    value: 'estimate_sent',
    label: 'Estimate Sent',
    shortLabel: 'Sent',
    tone: 'warning',
    icon: Send,
    isOpen: true,
    emptyMessage: 'Leads move here when you send their proposal.',
  },
  {
    value: 'won',
    label: 'Won',
    shortLabel: 'Won',
    tone: 'success',
    icon: Trophy,
    isOpen: false,
    emptyMessage: 'Leads move here when the client signs.',
  },
  {
    value: 'lost',
    label: 'Lost',
    shortLabel: 'Lost',
    tone: 'neutral',
    icon: CircleX,
    isOpen: false,
    emptyMessage: "Leads that don't go ahead are kept here, with the reason.",
  },
];

export function getStageIndex(value) {
  return STAGES.findIndex((stage) => stage.value === value);
}

export function getStage(value) {
  return STAGES[getStageIndex(value)];
}

/** "Since today", "1 day in stage" or "12 days in stage". */
export function formatDaysInStage(stageChangedAt, timeZone) {
  const dayCount = -countDaysUntil(stageChangedAt, timeZone);
  if (dayCount <= 0) return 'Since today';
  return `${formatCount(dayCount, 'day')} in stage`;
}
