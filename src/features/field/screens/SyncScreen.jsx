import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useNetworkStatus } from '../../../api/networkStatus';
import {
  Button,
  EmptyView,
  MenuGroup,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  StickyFooter,
} from '../../../design-system';
import { formatCount } from '../../../lib/numbers';
import { useOperations, useQueue } from '../../../offline/QueueProvider';
import { filterByStatus } from '../../../offline/syncStatus';
import { FailedOperationCard } from '../components/FailedOperationCard';
import { OperationRow } from '../components/OperationRow';

const MAX_SENT_ROW_COUNT = 20;

function OperationSection({ title, operations, children }) {
  if (operations.length === 0) return null;
  return (
    <Section title={title}>
      {children}
      <MenuGroup>
        {operations.map((operation) => (
          <OperationRow key={operation.id} operation={operation} />
        ))}
      </MenuGroup>
    </Section>
  );
}

export function SyncScreen({ navigation }) {
  const queue = useQueue();
  const operations = useOperations();
  const { isOnline } = useNetworkStatus();
  const failed = filterByStatus(operations, 'failed');
  const pending = filterByStatus(operations, 'pending');
  const latestSent = filterByStatus(operations, 'sent').slice(-MAX_SENT_ROW_COUNT).reverse();

  return (
    <Screen>
      <ScreenHeader title="Sync" onBack={navigation.goBack} />
      <ScrollContent>
        {failed.length + pending.length === 0 && (
          <EmptyView
            icon={CloudCheck}
            title="Everything is sent"
            message="Work you do without signal waits here until you're back online."
            compact={latestSent.length > 0}
          />
        )}
        {failed.length > 0 && (
          <Section title="Needs your attention">
            {failed.map((operation) => (
              <FailedOperationCard key={operation.id} operation={operation} />
            ))}
          </Section>
        )}
        <OperationSection title="Waiting to send" operations={pending}>
          <Notice
            title={`${formatCount(pending.length, 'item')} saved on this phone`}
            message="Keep the app open when you have signal. Your original times are kept."
          />
        </OperationSection>
        <OperationSection title="Sent recently" operations={latestSent} />
      </ScrollContent>
      {pending.length > 0 && isOnline && (
        <StickyFooter>
          <Button
            label="Send now"
            icon={RefreshCw}
            size="large"
            variant={failed.length > 0 ? 'secondary' : 'primary'}
            onPress={queue.flushNow}
          />
        </StickyFooter>
      )}
    </Screen>
  );
}
