import { Notice } from '../design-system';

const RETRYABLE_CODES = ['offline', 'timeout', 'unavailable'];

/** Shows `submitError` from `useSubmit`. Retry is offered when the same input can succeed. */
export function SubmitErrorNotice({ error, onRetry }) {
  if (!error) return null;

  const canRetry = onRetry && RETRYABLE_CODES.includes(error.code);
  const action = canRetry ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Notice tone="danger" message={error.message} action={action} />;
}
