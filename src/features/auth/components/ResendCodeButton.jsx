import { useRequestCodeMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { Button, showToast } from '../../../design-system';
import { useCountdown } from '../hooks/useCountdown';

// A new code replaces the previous one, which may still be on its way.
const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onResent }) {
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  async function resendCode() {
    const { error } = await requestCode({ body: { email } });
    if (error) {
      showErrorToast(error);
      return;
    }
    restart();
    onResent();
    showToast({ message: 'New code sent' });
  }

  return (
    <Button
      label={remainingSeconds > 0 ? `Resend in ${remainingSeconds}s` : 'Resend code'}
      variant="ghost"
      size="small"
      disabled={remainingSeconds > 0}
      loading={isLoading}
      onPress={resendCode}
    />
  );
}
