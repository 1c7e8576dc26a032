import CalendarOff from 'lucide-react-native/icons/calendar-off';

/** The job lists behind the dashboard's figures. `getArgs(today)` gives the request's filter. */
export const JOB_FILTERS = {
  today: {
    title: "Today's jobs",
    getArgs: (today) => ({ date: today }),
    empty: {
      icon: CalendarOff,
      title: 'No jobs today',
      message: 'Installs, takedowns and service calls appear here on their day.',
    },
  },
};
