import BellRing from 'lucide-react-native/icons/bell-ring';
import { useCountRenewalRemindersQuery, useSendRenewalRemindersMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { Button, showToast, StickyFooter, Text, useConfirm } from '../../../design-system';
import { formatHomeCount } from '../homeStages';

export function RemindFooter({ season }) {
  const confirm = useConfirm();
  const { data } = useCountRenewalRemindersQuery({ season });
  const [sendReminders, { isLoading }] = useSendRenewalRemindersMutation();
  if (!data) return null;
  const label = `Remind ${formatHomeCount(data.reminderCount)}`;

  async function remindHomes() {
    const isConfirmed = await confirm({
      title: `${label}?`,
      message: 'Each is emailed their total and a link to sign.',
      confirmLabel: 'Send reminders',
    });
    if (!isConfirmed) return;
    const { data: result, error } = await sendReminders({ body: { season } });
    if (error) showErrorToast(error);
    else
      showToast({ tone: 'success', message: `${formatHomeCount(result.reminderCount)} reminded` });
  }

  return (
    <StickyFooter>
      {data.reminderCount > 0 ? (
        <Button icon={BellRing} label={label} loading={isLoading} onPress={remindHomes} />
      ) : (
        <Text variant="footnote" color="textSecondary" align="center">
          Nobody to remind now. Reminders go to active clients with an email, at most once a day.
        </Text>
      )}
    </StickyFooter>
  );
}
