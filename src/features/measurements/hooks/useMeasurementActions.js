import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useCreateMeasurementMutation,
  useDeleteMeasurementMutation,
  useUpdateMeasurementMutation,
} from '../../../api/api';
import { showToast, useConfirm } from '../../../design-system';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { usePendingAction } from '../../../forms/usePendingAction';
import { ROUTES } from '../../../navigation/routeNames';
import { buildMeasuredItem, buildRequestBody } from '../measurementShapes';

const DELETE_CONFIRMATION = {
  title: 'Delete this measurement?',
  message: 'The photo and any estimates that use its footage are kept.',
  confirmLabel: 'Delete',
  destructive: true,
};

/** Saves, deletes and hands over the traced `summary`, and guards it against being discarded. */
export function useMeasurementActions({ property, photo, initialMeasurement, summary }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [createMeasurement] = useCreateMeasurementMutation();
  const [updateMeasurement] = useUpdateMeasurementMutation();
  const [deleteMeasurement] = useDeleteMeasurementMutation();
  const { pendingAction, runAction } = usePendingAction();

  const body = buildRequestBody(summary);
  const bodyJson = JSON.stringify(body);
  const [saved, setSaved] = useState({ measurement: initialMeasurement, bodyJson });
  const hasUnsavedChanges = bodyJson !== saved.bodyJson;
  const { allowLeaving } = useDiscardConfirmation(hasUnsavedChanges);

  async function saveChanges() {
    if (!hasUnsavedChanges) return saved.measurement;
    const request = saved.measurement
      ? updateMeasurement({
          id: saved.measurement.id,
          body: { ...body, version: saved.measurement.version },
        })
      : createMeasurement({ body: { ...body, propertyId: property.id, photoKey: photo.key } });
    const measurement = await request.unwrap();
    setSaved({ measurement, bodyJson });
    return measurement;
  }

  function save() {
    return runAction('save', async () => {
      await saveChanges();
      showToast({ tone: 'success', message: 'Measurement saved' });
    });
  }

  function addToEstimate() {
    return runAction('addToEstimate', async () => {
      const measuredItem = buildMeasuredItem(await saveChanges());
      allowLeaving();
      // With no editor in the stack, popTo opens one in place of this screen.
      navigation.popTo(
        ROUTES.EstimateEditor,
        { clientId: property.clientId, propertyId: property.id, measuredItem },
        { merge: true },
      );
    });
  }

  async function confirmAndDelete() {
    if (!(await confirm(DELETE_CONFIRMATION))) return;
    await runAction('delete', async () => {
      await deleteMeasurement({ id: saved.measurement.id }).unwrap();
      showToast({ tone: 'success', message: 'Measurement deleted' });
      allowLeaving();
      navigation.goBack();
    });
  }

  return {
    isStored: Boolean(saved.measurement),
    hasUnsavedChanges,
    pendingAction,
    save,
    addToEstimate,
    confirmAndDelete,
  };
}
