import CheckCheck from 'lucide-react-native/icons/check-check';

/** The chips of the inbox and of the notification list. */
export const READ_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
];

export const ALL_READ = {
  icon: CheckCheck,
  title: "You're all caught up",
  message: 'There is nothing unread.',
};
