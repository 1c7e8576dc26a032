import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useTimeZone } from '../../../app/useProfile';
import { Button, InlineList } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { createMessageRows } from '../messageRows';
import { createOfficeThread } from '../threads';
import { MessageRow } from './MessageRow';

const PREVIEW_MESSAGE_COUNT = 5;

/** The Messages tab of the client screen: the end of the thread. It marks nothing read. */
export function ClientMessages({ client }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const thread = createOfficeThread(client.id);
  const messages = usePagedQuery(thread.listEndpoint, {
    ...thread.listArgs,
    limit: PREVIEW_MESSAGE_COUNT,
  });
  const rows = createMessageRows(messages.items, { isClientSide: false, timeZone }).reverse();
  const openThread = () => navigation.navigate(ROUTES.Thread, { clientId: client.id });

  return (
    <>
      {rows.length > 0 && (
        <Button
          variant="secondary"
          icon={MessageCircle}
          label="Open conversation"
          onPress={openThread}
        />
      )}
      <InlineList
        {...messages}
        items={rows}
        hasMore={false}
        gap={0}
        renderItem={(row) => <MessageRow row={row} thread={thread} />}
        empty={{
          icon: MessageCircle,
          title: 'No messages yet',
          message: 'Send a note, a photo or a payment request.',
          action: { label: 'Write a message', onPress: openThread },
        }}
      />
    </>
  );
}
