import Archive from 'lucide-react-native/icons/archive';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useProfile } from '../../../app/useProfile';
import { MenuGroup, MenuRow } from '../../../design-system';

export function SearchHints() {
  const { projectNumbersBeta } = useProfile().company;
  return (
    <MenuGroup title="You can search by">
      <MenuRow icon={UserRound} title="Client" subtitle="Any part of a name or email" />
      <MenuRow icon={MapPin} tone="info" title="Address" subtitle="A street or house number" />
      <MenuRow
        icon={Phone}
        tone="success"
        title="Phone"
        subtitle="The last four digits are enough"
      />
      <MenuRow
        icon={Hash}
        tone="warning"
        title={projectNumbersBeta ? 'Estimate, invoice or project' : 'Estimate or invoice'}
        subtitle="Its number, such as #12 or invoice 12"
      />
      <MenuRow icon={Archive} title="Storage bin" subtitle="Its number, such as B-12 or bin 12" />
    </MenuGroup>
  );
}
