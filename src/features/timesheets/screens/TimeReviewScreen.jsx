import CircleCheck from 'lucide-react-native/icons/circle-check';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { PagedList, Screen, ScreenHeader } from '../../../design-system';
import { EntryCard } from '../components/EntryCard';

const EMPTY = {
  icon: CircleCheck,
  title: 'Nothing to review',
  message: 'Clock-ins away from the job and forgotten clock-outs appear here.',
};

export function TimeReviewScreen({ navigation }) {
  const reviews = usePagedQuery(api.endpoints.listTimeReviews);
  return (
    <Screen>
      <ScreenHeader title="Clock-ins to review" onBack={navigation.goBack} />
      <PagedList {...reviews} renderItem={({ item }) => <EntryCard entry={item} />} empty={EMPTY} />
    </Screen>
  );
}
