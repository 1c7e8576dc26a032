import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { ActionSheet, IconButton } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { useJobActions } from '../hooks/useJobActions';

export function JobHeaderActions({ job }) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { confirmAndUnschedule, confirmAndCancel, confirmAndMarkDone } = useJobActions(job);
  if (job.status === 'cancelled') return null;

  const actions = [
    job.start && { label: 'Mark done', icon: Check, onPress: confirmAndMarkDone },
    job.start &&
      job.status === 'scheduled' && {
        label: 'Unschedule',
        description: 'Moves it to the Unscheduled list.',
        icon: CalendarX,
        onPress: confirmAndUnschedule,
      },
    { label: 'Cancel job', icon: Ban, destructive: true, onPress: confirmAndCancel },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit job"
        onPress={() => navigation.navigate(ROUTES.JobForm, { jobId: job.id })}
      />
      {job.status !== 'done' && (
        <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsMenuOpen(true)} />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={job.client.name}
        actions={actions}
      />
    </>
  );
}
