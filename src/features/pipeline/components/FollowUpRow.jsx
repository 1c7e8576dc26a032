import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useUpdateOpportunityMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { useTimeZone } from '../../../app/useProfile';
import { ActionSheet, MenuRow, showToast } from '../../../design-system';
import { DateSheet } from '../../../forms/DateField';
import { addCalendarDays, formatDate, getToday } from '../../../lib/dates';
import { FollowUpBadge } from './FollowUpBadge';

const PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
];

export function FollowUpRow({ opportunity }) {
  const timeZone = useTimeZone();
  const [updateOpportunity] = useUpdateOpportunityMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const [pickedDate, setPickedDate] = useState(null);
  const { id, followUpDate } = opportunity;
  const today = getToday(timeZone);

  function formatDay(date) {
    return formatDate(date, timeZone, 'EEEE, MMM d');
  }

  async function saveDate(date) {
    try {
      await updateOpportunity({ id, body: { followUpDate: date } }).unwrap();
    } catch (error) {
      showErrorToast(error);
      return;
    }
    setOpenSheet(null);
    showToast({
      tone: 'success',
      message: date ? `Follow up on ${formatDay(date)}` : 'Follow-up done',
    });
  }

  function openDatePicker() {
    setPickedDate(followUpDate > today ? followUpDate : today);
    setOpenSheet('date');
  }

  const actions = [
    followUpDate && { label: 'Mark as done', icon: Check, onPress: () => saveDate(null) },
    ...PRESETS.map(({ label, dayCount }) => {
      const date = addCalendarDays(today, dayCount);
      return { label, description: formatDay(date), icon: Clock, onPress: () => saveDate(date) };
    }),
    { label: 'Pick a date', icon: CalendarDays, onPress: openDatePicker },
  ].filter(Boolean);

  return (
    <>
      <MenuRow
        title="Follow-up"
        icon={Bell}
        tone="warning"
        value={followUpDate ? undefined : 'Set a date'}
        trailing={followUpDate ? <FollowUpBadge date={followUpDate} /> : undefined}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={() => setOpenSheet(null)}
        title="Follow up"
        subtitle={opportunity.client.name}
        actions={actions}
      />
      <DateSheet
        title="Follow-up date"
        isOpen={openSheet === 'date'}
        onClose={() => setOpenSheet(null)}
        value={pickedDate}
        onChange={setPickedDate}
        minimumDate={today}
        confirmAction={{ label: 'Set follow-up', onPress: () => saveDate(pickedDate) }}
      />
    </>
  );
}
