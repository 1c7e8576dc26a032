import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ActionSheet, IconButton } from '../../../design-system';

/** The header's menu for a saved design. `actions` is the result of `useDesignActions`. */
export function DesignMenu({ actions }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.design) return null;

  const isApproved = Boolean(actions.design.approvedAt);
  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title="Design"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: 'Save as a new design',
            description: 'Keep both, so the client can choose',
            icon: CopyPlus,
            onPress: actions.saveCopy,
          },
          {
            label: 'Delete design',
            description: isApproved ? "An approved design can't be deleted" : undefined,
            icon: Trash2,
            destructive: true,
            disabled: isApproved,
            onPress: actions.confirmAndDelete,
          },
        ]}
      />
    </>
  );
}
