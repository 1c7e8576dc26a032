import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { api, useGetCompanyQuery } from '../../../api/api';
import { ActionSheet } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { getEstimateStatus, getInvoiceStatus } from '../../documents/statuses';
import { useMediaActions } from '../hooks/useMediaActions';
import { DocumentPickerSheet } from './DocumentPickerSheet';

const DOCUMENT_KINDS = [
  {
    type: 'estimate',
    label: 'Estimate',
    title: 'Attach an estimate',
    noun: 'Estimate',
    icon: FileText,
    endpoint: api.endpoints.listEstimates,
    isAttachable: (estimate) => !estimate.supersededByEstimateId,
    describe: (estimate) => formatCurrency(estimate.total),
    getStatus: getEstimateStatus,
    empty: { title: 'No estimates yet', message: "Create one from the client's page first." },
  },
  {
    type: 'payment_request',
    label: 'Payment request',
    title: 'Request a payment',
    noun: 'Invoice',
    icon: Receipt,
    endpoint: api.endpoints.listInvoices,
    isAttachable: (invoice) => invoice.balance > 0,
    describe: (invoice) => `${formatCurrency(invoice.dueNow)} due`,
    getStatus: getInvoiceStatus,
    empty: { title: 'Nothing to pay', message: 'This client has no invoice with a balance.' },
  },
];

export function OfficeAttachSheet({ clientId, isOpen, onClose, onAttach }) {
  const navigation = useNavigation();
  const { data: company } = useGetCompanyQuery();
  const mediaActions = useMediaActions(onAttach);
  const [pickedType, setPickedType] = useState(null);

  const documentActions = DOCUMENT_KINDS.map(({ type, label, icon }) => ({
    label,
    icon,
    onPress: () => setPickedType(type),
  }));
  const reviewAction =
    company?.reviewUrl === null
      ? {
          description: 'Add your link in Settings first',
          onPress: () => navigation.navigate(ROUTES.ReviewLinkSettings),
        }
      : { onPress: () => onAttach({ type: 'review_link', label: 'Review link' }) };

  return (
    <>
      <ActionSheet
        title="Attach"
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          ...mediaActions,
          ...documentActions,
          { label: 'Review link', icon: Star, ...reviewAction },
        ]}
      />
      {DOCUMENT_KINDS.map((kind) => (
        <DocumentPickerSheet
          key={kind.type}
          kind={kind}
          clientId={clientId}
          isOpen={pickedType === kind.type}
          onClose={() => setPickedType(null)}
          onAttach={onAttach}
        />
      ))}
    </>
  );
}
