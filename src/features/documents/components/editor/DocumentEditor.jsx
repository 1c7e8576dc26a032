import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { FormContent, FormTextField, showToast, useSheetState } from '../../../../design-system';
import { useDiscardConfirmation } from '../../../../forms/useDiscardConfirmation';
import { getDefaultPropertyId, toFormValues } from '../../documentForm';
import { useDocumentSave } from '../../hooks/useDocumentSave';
import { documentSchema } from '../../schemas';
import { LinkSheet } from '../LinkSheet';
import { ClientCard } from './ClientCard';
import { EditorFooter } from './EditorFooter';
import { LineItemsSection } from './LineItemsSection';
import { PricingSection } from './PricingSection';
import { ProjectFields } from './ProjectFields';

function getInitialValues(kind, { source, company, client, property, season, jobId }) {
  return toFormValues(
    source ?? {
      clientId: client?.id,
      propertyId: property?.id ?? getDefaultPropertyId(client),
      season,
      jobId,
      taxRate: company.defaultTaxRate,
      depositPct: kind.getDefaultDepositPct(company),
    },
  );
}

/**
 * The form of an estimate or invoice. `data` comes from `useEditorData`. With `isEditing` it
 * updates `data.source`; otherwise it creates a document, copied from `data.source` if there is one.
 */
export function DocumentEditor({
  kind,
  data,
  isEditing,
  notice,
  getCreateFields,
  renderAttachments,
  renderExtraFields,
}) {
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const linkSheet = useSheetState();
  const form = useForm({
    defaultValues: getInitialValues(kind, data),
    resolver: yupResolver(documentSchema),
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const { company, source } = data;

  function showDocument(document) {
    allowLeaving();
    if (isEditing) navigation.goBack();
    else navigation.replace(...kind.getDetailRoute(document.id));
  }

  const saving = useDocumentSave({
    form,
    kind,
    initialDocument: isEditing ? source : null,
    getCreateFields,
    onSaved: (document) => {
      showToast({ tone: 'success', message: `${kind.noun} #${document.number} saved` });
      showDocument(document);
    },
    onSent: linkSheet.open,
  });

  // These two have no text input, so the form cannot reveal their errors by focusing them.
  function revealErrors() {
    if (['clientId', 'items'].some((name) => form.getFieldState(name).invalid)) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <>
      <FormContent ref={scrollRef}>
        {notice}
        <ClientCard form={form} isClientFixed={Boolean(source ?? saving.savedDocument)} />
        {company.projectNumbersBeta && (
          <ProjectFields form={form} company={company} projectTypes={data.projectTypes.items} />
        )}
        <LineItemsSection form={form} kind={kind} products={data.products.items} />
        {renderAttachments?.(form.control)}
        <PricingSection
          form={form}
          projectTypes={company.projectNumbersBeta ? data.projectTypes.items : []}
        />
        {renderExtraFields?.(form.control)}
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes to client"
          optional
          multiline
        />
      </FormContent>
      <EditorFooter control={form.control} kind={kind} saving={saving} onSubmitted={revealErrors} />
      <LinkSheet
        kind={kind}
        link={linkSheet.subject}
        isOpen={linkSheet.isOpen}
        onClose={() => {
          linkSheet.close();
          showDocument(saving.savedDocument);
        }}
      />
    </>
  );
}
