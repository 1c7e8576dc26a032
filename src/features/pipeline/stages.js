import CircleX from 'lucide-react-native/icons/circle-x';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import { countDaysUntil } from '../../lib/dates';

/** In board order. */
export const STAGES = [
  { value: 'new', label: 'New Lead', tone: 'primary', icon: Sparkles },
  { value: 'contacted', label: 'Contacted', tone: 'info', icon: PhoneCall },
  { value: 'estimate_sent', label: 'Estimate Sent', tone: 'warning', icon: Send },
  { value: 'won', label: 'Won', tone: 'success', icon: Trophy },
  { value: 'lost', label: 'Lost', tone: 'neutral', icon: CircleX },
];

export function getStage(value) {
  return STAGES.find((stage) => stage.value === value);
}

/** "Since today", "1 day" or "12 days". */
export function formatDaysInStage(stageChangedAt, timeZone) {
  const dayCount = -countDaysUntil(stageChangedAt, timeZone);
  if (dayCount <= 0) return 'Since today';
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}
