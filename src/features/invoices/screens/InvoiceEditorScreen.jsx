import { skipToken } from '@reduxjs/toolkit/query';
import { useGetInvoiceQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { Notice, Screen, ScreenHeader } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { DocumentEditor } from '../../documents/components/editor/DocumentEditor';
import { EditorSkeleton } from '../../documents/components/editor/EditorSkeleton';
import { useEditorData } from '../../documents/hooks/useEditorData';
import { DueDateField } from '../components/DueDateField';
import { JobField } from '../components/JobField';
import { INVOICE_KIND } from '../invoiceKind';

export function InvoiceEditorScreen({ navigation, route }) {
  const { invoiceId, clientId, propertyId, jobId } = route.params ?? {};
  const invoiceQuery = useGetInvoiceQuery(invoiceId ? { id: invoiceId } : skipToken);
  const query = useEditorData(invoiceQuery, { clientId, propertyId });
  const invoice = invoiceQuery.currentData;

  return (
    <Screen>
      <ScreenHeader
        title={invoiceId ? 'Edit invoice' : 'New invoice'}
        subtitle={invoice && `Invoice #${invoice.number}`}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<EditorSkeleton />}>
        {(data) => (
          <DocumentEditor
            kind={INVOICE_KIND}
            data={{ ...data, jobId }}
            isEditing={Boolean(invoiceId)}
            notice={
              invoice?.paid > 0 && (
                <Notice
                  message={`${formatCurrency(invoice.paid)} has been paid. The total can't go below that.`}
                />
              )
            }
            renderExtraFields={(control) => (
              <>
                <DueDateField
                  control={control}
                  defaultDayCount={data.company.invoiceDueDays}
                  isRequired={Boolean(invoice?.sentAt)}
                  isFromEstimate={Boolean(invoice?.estimateId)}
                />
                <JobField control={control} />
              </>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
