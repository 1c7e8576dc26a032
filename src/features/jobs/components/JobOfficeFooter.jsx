import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button, StickyFooter } from '../../../design-system';
import { useJobActions } from '../hooks/useJobActions';
import { BookingSheet } from './BookingSheet';

export function JobOfficeFooter({ job }) {
  const [isBooking, setIsBooking] = useState(false);
  const { restore } = useJobActions(job);
  if (job.status === 'done') return null;

  return (
    <StickyFooter>
      {job.status === 'cancelled' ? (
        <Button label="Restore job" icon={Undo2} variant="secondary" onPress={restore} />
      ) : (
        <Button
          label={job.start ? 'Reschedule' : 'Schedule'}
          icon={CalendarClock}
          onPress={() => setIsBooking(true)}
        />
      )}
      <BookingSheet job={isBooking ? job : null} onClose={() => setIsBooking(false)} />
    </StickyFooter>
  );
}
