import { useCallback, useEffect } from 'react';
import { useGetPortalCardPaymentQuery, useRefreshPortalCheckoutMutation } from '../../../api/api';
import { useForegroundEffect } from './useForegroundEffect';

export const CONFIRMATION_POLL_INTERVAL_MS = 3000;

/**
 * Returns the client's `{ isAvailable, checkout }` for an invoice. A return from the processor's
 * page proves nothing, so the server is asked to check each pending checkout.
 */
export function useCardPayment(invoiceId) {
  const { data } = useGetPortalCardPaymentQuery({ id: invoiceId });
  const [refreshCheckout] = useRefreshPortalCheckoutMutation();
  const refresh = useCallback(
    () => refreshCheckout({ id: invoiceId }),
    [invoiceId, refreshCheckout],
  );
  const status = data?.checkout?.status;

  useForegroundEffect(refresh, status === 'open' || status === 'processing');
  useEffect(() => {
    if (status !== 'processing') return undefined;
    const timer = setInterval(refresh, CONFIRMATION_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh, status]);

  return data ?? { isAvailable: false, checkout: null };
}
