import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo } from 'react';
import { useGetClientQuery } from '../../../api/api';
import { IconButton, Notice, Screen, ScreenHeader } from '../../../design-system';
import { callContact } from '../../../navigation/externalLinks';
import { ROUTES } from '../../../navigation/routeNames';
import { Conversation } from '../components/Conversation';
import { OfficeAttachSheet } from '../components/OfficeAttachSheet';
import { createOfficeThread } from '../threads';

const EMPTY = {
  icon: MessageCircle,
  title: 'Start the conversation',
  message: "They read it in their portal, and get an email if they haven't seen it.",
};

export function ThreadScreen({ navigation, route }) {
  const { clientId } = route.params;
  const thread = useMemo(() => createOfficeThread(clientId), [clientId]);
  const { currentData: client } = useGetClientQuery({ id: clientId });

  return (
    <Screen>
      <ScreenHeader
        title={client?.name ?? 'Messages'}
        subtitle={client?.email}
        onBack={navigation.goBack}
        actions={
          <>
            {client?.phone && (
              <IconButton icon={Phone} label="Call" onPress={() => callContact(client)} />
            )}
            <IconButton
              icon={UserRound}
              label="Open client"
              onPress={() => navigation.navigate(ROUTES.ClientDetail, { clientId }, { pop: true })}
            />
          </>
        }
      >
        {client?.email === null && (
          <Notice
            tone="warning"
            message="This client can't see messages until you add their email."
            action={{
              label: 'Add email',
              onPress: () => navigation.navigate(ROUTES.ClientForm, { clientId }),
            }}
          />
        )}
      </ScreenHeader>
      <Conversation key={clientId} thread={thread} empty={EMPTY} AttachSheet={OfficeAttachSheet} />
    </Screen>
  );
}
