import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Notice, useTheme } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { JobHeading } from '../components/JobHeading';
import { JobQuickActions } from '../components/JobQuickActions';
import { StoredCoverPhoto } from '../components/StoredCoverPhoto';

const STATUS_NOTICES = {
  done: { tone: 'success', title: 'This job is done' },
  cancelled: {
    tone: 'danger',
    title: 'The office cancelled this job',
    message: 'Work that you already did is kept.',
  },
};

export function SummarySection(item) {
  const { radii } = useTheme();
  const navigation = useNavigation();
  const { job, syncStatus } = item;

  return (
    <>
      <StoredCoverPhoto property={job.property} aspectRatio={2} radius={radii.card} />
      <JobHeading item={item} />
      {job.status in STATUS_NOTICES && <Notice {...STATUS_NOTICES[job.status]} />}
      {syncStatus === 'failed' && (
        <Notice
          tone="danger"
          title="Some of your work wasn't sent"
          action={{ label: 'Review', onPress: () => navigation.navigate(ROUTES.Sync) }}
        />
      )}
      <JobQuickActions job={job} />
      {Boolean(job.notes) && (
        <Notice icon={ClipboardList} title="From the office" message={job.notes} />
      )}
    </>
  );
}
