import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import MailCheck from 'lucide-react-native/icons/mail-check';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useAdapters } from '../../../adapters/AdaptersContext';
import {
  useGetCardAccountQuery,
  useRefreshCardAccountMutation,
  useStartCardOnboardingMutation,
} from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { showErrorToast } from '../../../api/showErrorToast';
import {
  Button,
  CoverSkeleton,
  MenuGroup,
  MenuRow,
  Notice,
  ScrollContent,
  StickyFooter,
} from '../../../design-system';
import { ReadOnlyNotice } from '../../settings/components/ReadOnlyNotice';
import { SettingsPage } from '../../settings/components/SettingsPage';
import { useIsAdmin } from '../../settings/hooks/useIsAdmin';
import { useForegroundEffect } from '../hooks/useForegroundEffect';

const STATUSES = {
  unavailable: {
    notice: {
      tone: 'warning',
      title: "Card payments aren't set up on this server",
      message:
        'Ask whoever runs Eavelight for you to turn them on. You can still record cash and checks.',
    },
  },
  not_connected: {
    notice: {
      icon: CreditCard,
      title: 'Let clients pay by card',
      message: 'Connect your own Stripe account. Have your business and bank details ready.',
    },
    actionLabel: 'Connect Stripe',
  },
  incomplete: {
    notice: {
      tone: 'warning',
      title: "Setup isn't finished",
      message:
        'Stripe needs more details, or is still checking them. Clients can pay by card once it approves.',
    },
    actionLabel: 'Continue in Stripe',
  },
  ready: {
    notice: {
      tone: 'success',
      title: 'Card payments are on',
      message: 'Clients see "Pay by card" on every unpaid invoice.',
    },
  },
};

function CardAccount({ status, onRefresh }) {
  const { browser } = useAdapters();
  const isAdmin = useIsAdmin();
  const [startOnboarding, { isLoading }] = useStartCardOnboardingMutation();
  const [refreshAccount] = useRefreshCardAccountMutation();
  const { notice, actionLabel } = STATUSES[status];
  useForegroundEffect(refreshAccount, isAdmin && status === 'incomplete');

  function openOnboarding() {
    return startOnboarding()
      .unwrap()
      .then(({ url }) => browser.openPage(url))
      .catch(showErrorToast);
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <Notice {...notice} />
        <MenuGroup title="How it works">
          <MenuRow icon={QrCode} title="Link or QR code" subtitle="For a deposit or a balance" />
          <MenuRow
            icon={Landmark}
            title="Straight to your bank"
            subtitle="Stripe takes its fee and pays you out"
          />
          <MenuRow
            icon={MailCheck}
            title="Nothing to type in"
            subtitle="Payments record themselves"
          />
        </MenuGroup>
        {actionLabel && <ReadOnlyNotice />}
      </ScrollContent>
      {isAdmin && actionLabel && (
        <StickyFooter>
          <Button
            label={actionLabel}
            icon={ExternalLink}
            loading={isLoading}
            onPress={openOnboarding}
          />
        </StickyFooter>
      )}
    </>
  );
}

export function CardAccountScreen() {
  const query = useGetCardAccountQuery();
  return (
    <SettingsPage title="Card payments">
      <QueryView query={query} skeleton={<CoverSkeleton />}>
        {({ status }) => <CardAccount status={status} onRefresh={query.refetch} />}
      </QueryView>
    </SettingsPage>
  );
}
