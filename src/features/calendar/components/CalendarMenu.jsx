import { useNavigation } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Inbox from 'lucide-react-native/icons/inbox';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { ActionSheet, IconButton } from '../../../design-system';
import { DateSheet } from '../../../forms/DateField';
import { formatDate } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';

/** `date` and `crewId` are the calendar's selection, which the actions start from. */
export function CalendarMenu({ date, crewId, onChangeDate }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);

  const actions = [
    {
      label: 'Routes',
      description: 'See and optimize the order of the day’s stops.',
      icon: Route,
      onPress: () => navigation.navigate(ROUTES.Routes, { date, crewId }),
    },
    {
      label: 'Rain day',
      description: `Move the jobs of ${formatDate(date, undefined, 'EEEE, MMM d')}.`,
      icon: CloudRain,
      onPress: () => navigation.navigate(ROUTES.RainDay, { date, crewId }),
    },
    { label: 'Unscheduled', icon: Inbox, onPress: () => navigation.navigate(ROUTES.Unscheduled) },
    { label: 'Go to date', icon: CalendarSearch, onPress: () => setOpenSheet('date') },
    { label: 'Crews', icon: Truck, onPress: () => navigation.navigate(ROUTES.Crews) },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Calendar actions"
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={() => setOpenSheet(null)}
        title="Calendar"
        actions={actions}
      />
      <DateSheet
        title="Go to date"
        isOpen={openSheet === 'date'}
        onClose={() => setOpenSheet(null)}
        value={date}
        onChange={onChangeDate}
      />
    </>
  );
}
