import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { useApprovePortalDesignMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { Button, StickyFooter, useConfirm, useHaptics } from '../../../design-system';
import { useIsWide } from '../hooks/useIsWide';
import { ASIDE_WIDTH, PAGE_COLUMN } from '../pageColumn';

export function DesignApprovalFooter({ design: { id, renderId, company } }) {
  const confirm = useConfirm();
  const haptics = useHaptics();
  const isWide = useIsWide();
  const [approveDesign, { isLoading }] = useApprovePortalDesignMutation();

  async function confirmAndApprove() {
    const isConfirmed = await confirm({
      title: 'Approve this design?',
      message: `This tells ${company.name} that you like this look. It doesn't sign or pay for anything.`,
      confirmLabel: 'Approve',
    });
    if (!isConfirmed) return;
    try {
      await approveDesign({ id, body: { renderId } }).unwrap();
      haptics.trigger('success');
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <StickyFooter style={PAGE_COLUMN}>
      <Button
        label="Approve design"
        icon={Check}
        loading={isLoading}
        onPress={confirmAndApprove}
        style={isWide && styles.wideButton}
      />
    </StickyFooter>
  );
}

const styles = StyleSheet.create({ wideButton: { width: ASIDE_WIDTH, alignSelf: 'flex-end' } });
