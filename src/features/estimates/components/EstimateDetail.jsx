import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import Receipt from 'lucide-react-native/icons/receipt';
import { api } from '../../../api/api';
import { useFullList } from '../../../api/useFullList';
import { useTimeZone } from '../../../app/useProfile';
import {
  Badge,
  Button,
  MenuRow,
  Notice,
  ScrollContent,
  StickyFooter,
} from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { DocumentActions } from '../../documents/components/DocumentActions';
import { DocumentHero } from '../../documents/components/DocumentHero';
import { DocumentPricing } from '../../documents/components/DocumentPricing';
import { LinkSheet } from '../../documents/components/LinkSheet';
import { RelatedRecords } from '../../documents/components/RelatedRecords';
import { getEstimateStatus, getInvoiceStatus } from '../../documents/statuses';
import { SeasonDetails } from '../../seasons/components/SeasonDetails';
import { ESTIMATE_KIND } from '../estimateKind';
import { useEstimateActions } from '../hooks/useEstimateActions';
import { ChangeRequestNotice } from './ChangeRequestNotice';
import { EstimateDesigns } from './EstimateDesigns';
import { EstimateHistory } from './EstimateHistory';

export function EstimateDetail({ estimate, invoice, onRefresh }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { mainAction, quickActions, moreActions, isPending, linkSheet } = useEstimateActions(
    estimate,
    invoice,
  );
  const { supersedesEstimateId, supersededByEstimateId } = estimate;
  const changeRequestQuery = useFullList(api.endpoints.listMessages, {
    clientId: estimate.client.id,
    changeRequestEstimateId: estimate.id,
  });
  const changeRequests = changeRequestQuery.currentData?.items ?? [];

  return (
    <>
      <ScrollContent onRefresh={() => Promise.all([onRefresh(), changeRequestQuery.refetch()])}>
        <DocumentHero
          document={estimate}
          status={getEstimateStatus(estimate)}
          amountLabel="Total"
          amount={estimate.total}
        >
          <SeasonDetails estimate={estimate} />
        </DocumentHero>
        {supersededByEstimateId && (
          <Notice message="The client signed a change, which replaces this estimate." />
        )}
        <ChangeRequestNotice estimate={estimate} changeRequests={changeRequests} />
        <DocumentActions
          quickActions={quickActions}
          moreActions={moreActions}
          disabled={isPending}
        />
        <EstimateHistory estimate={estimate} changeRequests={changeRequests} />
        <EstimateDesigns estimate={estimate} />
        <DocumentPricing document={estimate} />
        <RelatedRecords document={estimate}>
          {invoice && (
            <MenuRow
              icon={Receipt}
              title={`Invoice #${invoice.number}`}
              subtitle={`${formatCurrency(invoice.paid)} paid`}
              trailing={<Badge {...getInvoiceStatus(invoice, timeZone)} />}
              onPress={() => navigation.navigate(ROUTES.InvoiceDetail, { invoiceId: invoice.id })}
            />
          )}
          {supersedesEstimateId && (
            <MenuRow
              icon={FileClock}
              title="Earlier estimate"
              subtitle="The signed estimate that this one changes"
              onPress={() =>
                navigation.push(ROUTES.EstimateDetail, { estimateId: supersedesEstimateId })
              }
            />
          )}
        </RelatedRecords>
      </ScrollContent>
      <StickyFooter>
        <Button {...mainAction} />
      </StickyFooter>
      <LinkSheet
        kind={ESTIMATE_KIND}
        link={linkSheet.subject}
        isOpen={linkSheet.isOpen}
        onClose={linkSheet.close}
      />
    </>
  );
}
