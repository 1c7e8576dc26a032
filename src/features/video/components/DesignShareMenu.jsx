import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Images from 'lucide-react-native/icons/images';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { api } from '../../../api/api';
import { ActionSheet, IconButton, useSheetState } from '../../../design-system';
import { usePendingAction } from '../../../forms/usePendingAction';
import { ROUTES } from '../../../navigation/routeNames';
import { LinkSheet } from '../../documents/components/LinkSheet';
import { useRequest } from '../../documents/hooks/useRequest';

const DESIGN_KIND = { clientNoun: 'Design' };

/** The ways to share a design. Each first calls `saveDesign`, which resolves to the design. */
export function DesignShareMenu({ saveDesign }) {
  const navigation = useNavigation();
  const { runMutation } = useRequest();
  const { pendingAction, runAction } = usePendingAction();
  const linkSheet = useSheetState();
  const [isOpen, setIsOpen] = useState(false);

  function sendToClient() {
    return runAction('send', async () => {
      const { id } = await saveDesign();
      const sent = await runMutation(api.endpoints.sendDesign, { id, body: { email: true } });
      linkSheet.open({ url: sent.designUrl, emailedTo: sent.emailedTo });
    });
  }

  function openExport(routeName) {
    return runAction('export', async () => {
      const { id } = await saveDesign();
      navigation.navigate(routeName, { designId: id });
    });
  }

  return (
    <>
      <IconButton
        icon={Share}
        label="Share design"
        disabled={Boolean(pendingAction)}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Share design"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: 'Send to client',
            description: 'Email a link to see it and approve it',
            icon: Send,
            onPress: sendToClient,
          },
          {
            label: 'Export video',
            description: '10 seconds of the lights coming on',
            icon: Clapperboard,
            onPress: () => openExport(ROUTES.DesignVideo),
          },
          {
            label: 'Before and after picture',
            description: 'One picture to text or post',
            icon: Images,
            onPress: () => openExport(ROUTES.DesignStill),
          },
        ]}
      />
      <LinkSheet
        kind={DESIGN_KIND}
        link={linkSheet.subject}
        isOpen={linkSheet.isOpen}
        onClose={linkSheet.close}
      />
    </>
  );
}
