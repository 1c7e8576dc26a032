import { yupResolver } from '@hookform/resolvers/yup';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useListPortalPropertiesQuery, useReportPortalProblemMutation } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { usePhotoUpload } from '../../../api/usePhotoUpload';
import {
  Button,
  FormContent,
  FormSelectField,
  FormSkeleton,
  FormTextField,
  ProgressMeter,
  Screen,
  ScreenHeader,
  showToast,
  StickyFooter,
  Text,
} from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { ROUTES } from '../../../navigation/routeNames';
import { useDocumentTitle } from '../../portal/hooks/useDocumentTitle';
import { PhotoSourceSheet } from '../../properties/components/PhotoSourceSheet';
import { AttachmentTray } from '../components/AttachmentTray';
import { MAX_ATTACHMENT_COUNT, problemReportSchema } from '../schemas';

function ProblemForm({ properties, navigation }) {
  const getMediaUrl = useMediaUrl();
  const [reportProblem] = useReportPortalProblemMutation();
  const { pickAndUploadPhoto, isUploading, uploadProgress } = usePhotoUpload();
  const [photos, setPhotos] = useState([]);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const form = useForm({
    defaultValues: { body: '', propertyId: null },
    resolver: yupResolver(problemReportSchema),
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty || photos.length > 0);
  const { submit, isSubmitting, submitError } = useSubmit(form, async (values) => {
    const attachments = photos.map(({ type, refId }) => ({ type, refId }));
    await reportProblem({ body: { ...values, attachments } }).unwrap();
    allowLeaving();
    showToast({ message: "Thanks. We'll be in touch to book a visit." });
    navigation.popTo(ROUTES.Tabs, { screen: ROUTES.PortalMessages });
  });

  async function addPhoto(source) {
    const media = await pickAndUploadPhoto(source);
    if (!media) return;
    const file = { uri: getMediaUrl(media.thumbnailUrl) };
    setPhotos((current) => [...current, { type: 'photo', label: 'Photo', refId: media.key, file }]);
  }

  return (
    <>
      <FormContent>
        <Text color="textSecondary">
          Tell us what you see, and we will arrange a visit to put it right.
        </Text>
        {properties.length > 1 && (
          <FormSelectField
            control={form.control}
            name="propertyId"
            label="Address"
            placeholder="Choose the address"
            options={properties.map(({ id, address }) => ({ value: id, label: address }))}
          />
        )}
        <FormTextField
          control={form.control}
          name="body"
          label="What's wrong?"
          placeholder="The strand over the garage is out"
          multiline
        />
        <AttachmentTray
          attachments={photos}
          onRemove={(removed) => setPhotos(photos.filter((photo) => photo !== removed))}
        />
        {isUploading && <ProgressMeter value={uploadProgress} label="Upload progress" />}
        <Button
          variant="secondary"
          icon={Camera}
          label="Add a photo"
          disabled={isUploading || photos.length >= MAX_ATTACHMENT_COUNT}
          onPress={() => setIsSourceSheetOpen(true)}
        />
      </FormContent>
      <StickyFooter>
        <SubmitErrorNotice error={submitError} onRetry={submit} />
        <Button
          label="Send report"
          loading={isSubmitting}
          disabled={isUploading}
          onPress={submit}
        />
      </StickyFooter>
      <PhotoSourceSheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        onSelect={addPhoto}
      />
    </>
  );
}

export function ReportProblemScreen({ navigation }) {
  const query = useListPortalPropertiesQuery();
  useDocumentTitle('Report a problem');
  return (
    <Screen role="main">
      <ScreenHeader title="Report a problem" onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(properties) => <ProblemForm properties={properties} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
