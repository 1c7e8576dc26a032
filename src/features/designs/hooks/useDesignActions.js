import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { api } from '../../../api/api';
import { showToast, useConfirm } from '../../../design-system';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { usePendingAction } from '../../../forms/usePendingAction';
import { ROUTES } from '../../../navigation/routeNames';
import { useRequest } from '../../documents/hooks/useRequest';
import { buildDesignItems } from '../designItems';

const DELETE_CONFIRMATION = {
  title: 'Delete this design?',
  message: 'It is also removed from its estimates. The photo is kept.',
  confirmLabel: 'Delete',
  destructive: true,
};

/** Saves, deletes and prices the design, and guards it against being discarded. */
export function useDesignActions({ property, initialDesign, scene, summary, mockup }) {
  const navigation = useNavigation();
  const { estimateId } = useRoute().params ?? {};
  const confirm = useConfirm();
  const { runQuery, runMutation } = useRequest();
  const { pendingAction, runAction } = usePendingAction();

  const linesConfirmed = !summary.hasSuggestions;
  const contentJson = JSON.stringify({ scene, linesConfirmed });
  const [saved, setSaved] = useState({ design: initialDesign, contentJson });
  const isChanged = contentJson !== saved.contentJson;
  const hasUnsavedChanges =
    summary.elements.length > 0 && (isChanged || (!saved.design && Boolean(mockup.render)));
  const { allowLeaving } = useDiscardConfirmation(hasUnsavedChanges);

  /** Updates `target`, or creates a design without one. */
  async function storeDesign(target) {
    const body = { renderId: (await mockup.waitForRender()).id, linesConfirmed };
    const design = await (target
      ? runMutation(api.endpoints.updateDesign, {
          id: target.id,
          body: { ...body, version: target.version },
        })
      : runMutation(api.endpoints.createDesign, { body: { ...body, propertyId: property.id } }));
    setSaved({ design, contentJson });
    return design;
  }

  /** An approved design cannot change, so its edits become a new design. */
  async function saveChanges() {
    if (saved.design && !isChanged) return saved.design;
    return storeDesign(saved.design?.approvedAt ? undefined : saved.design);
  }

  function save() {
    return runAction('save', async () => {
      await saveChanges();
      showToast({ tone: 'success', message: 'Design saved' });
    });
  }

  function saveCopy() {
    return runAction('save', async () => {
      await storeDesign();
      showToast({ tone: 'success', message: 'Saved as a new design' });
    });
  }

  function addToEstimate() {
    return runAction('addToEstimate', async () => {
      const [design, products] = await Promise.all([
        saveChanges(),
        runQuery(api.endpoints.listAll, { endpointName: 'listProducts' }),
      ]);
      const lineItems = buildDesignItems(summary, scene.lightType, products.items);
      if (lineItems.some(({ unitPrice }) => unitPrice === 0)) {
        showToast({
          tone: 'warning',
          message: "Some items aren't in your price book. Set their prices.",
        });
      }
      allowLeaving();
      // With no editor in the stack, popTo opens one in place of this screen.
      navigation.popTo(
        ROUTES.EstimateEditor,
        {
          ...(estimateId
            ? { estimateId }
            : { clientId: property.clientId, propertyId: property.id }),
          designId: design.id,
          lineItems: lineItems.map((item) => ({ ...item, designId: design.id })),
        },
        { merge: true },
      );
    });
  }

  async function confirmAndDelete() {
    if (!(await confirm(DELETE_CONFIRMATION))) return;
    await runAction('delete', async () => {
      await runMutation(api.endpoints.deleteDesign, { id: saved.design.id });
      showToast({ tone: 'success', message: 'Design deleted' });
      allowLeaving();
      navigation.goBack();
    });
  }

  return {
    design: saved.design,
    isSaved: Boolean(saved.design) && !isChanged,
    pendingAction,
    save,
    saveChanges,
    saveCopy,
    addToEstimate,
    confirmAndDelete,
  };
}
