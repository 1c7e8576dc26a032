import { useNavigation } from '@react-navigation/native';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { InlineList, Section } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { ThreadRow } from './ThreadRow';

const PREVIEW_THREAD_COUNT = 3;

/** The Dashboard's newest threads. It is hidden until the company has one. */
export function RecentMessagesCard() {
  const navigation = useNavigation();
  const threads = usePagedQuery(api.endpoints.listThreads, { limit: PREVIEW_THREAD_COUNT });
  if (threads.items.length === 0) return null;
  return (
    <Section
      title="Recent messages"
      action={{ label: 'Open inbox', onPress: () => navigation.navigate(ROUTES.Inbox) }}
    >
      <InlineList
        {...threads}
        hasMore={false}
        renderItem={(thread) => <ThreadRow thread={thread} />}
      />
    </Section>
  );
}
