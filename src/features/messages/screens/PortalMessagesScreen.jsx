import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo } from 'react';
import { useProfile } from '../../../app/useProfile';
import { ActionSheet, Screen, ScreenHeader } from '../../../design-system';
import { useDocumentTitle } from '../../portal/hooks/useDocumentTitle';
import { Conversation } from '../components/Conversation';
import { useMediaActions } from '../hooks/useMediaActions';
import { createClientThread } from '../threads';

const EMPTY = {
  icon: MessageCircle,
  title: 'How can we help?',
  message: "Ask a question or send a photo, and we'll answer here.",
};

function ClientAttachSheet({ isOpen, onClose, onAttach }) {
  const actions = useMediaActions(onAttach);
  return <ActionSheet title="Attach" actions={actions} isOpen={isOpen} onClose={onClose} />;
}

export function PortalMessagesScreen() {
  const { user, company } = useProfile();
  const thread = useMemo(() => createClientThread(user.clientId), [user.clientId]);
  useDocumentTitle(`Messages · ${company.name}`);
  return (
    <Screen role="main">
      <ScreenHeader large title="Messages" subtitle={company.name} />
      <Conversation thread={thread} empty={EMPTY} AttachSheet={ClientAttachSheet} />
    </Screen>
  );
}
