import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState } from 'react';
import { api } from '../../../api/api';
import { combineQueries } from '../../../api/combineQueries';
import { useFullList } from '../../../api/useFullList';
import { QueryView } from '../../../api/QueryView';
import { useTimeZone } from '../../../app/useProfile';
import { Badge, ListSkeleton, MenuGroup, MenuRow, Sheet } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { getEstimateStatus, getInvoiceStatus } from '../statuses';

function ProjectDocuments({ project, onOpen }) {
  const timeZone = useTimeZone();
  const args = { clientId: project.clientId };
  const query = combineQueries({
    estimates: useFullList(api.endpoints.listEstimates, args),
    invoices: useFullList(api.endpoints.listInvoices, args),
  });
  const isInProject = ({ projectId }) => projectId === project.id;

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {({ estimates, invoices }) => (
        <MenuGroup>
          {estimates.items.filter(isInProject).map((estimate) => (
            <MenuRow
              key={estimate.id}
              icon={FileText}
              title={`Estimate #${estimate.number}`}
              subtitle={formatCurrency(estimate.total)}
              trailing={<Badge {...getEstimateStatus(estimate)} />}
              onPress={() => onOpen(ROUTES.EstimateDetail, { estimateId: estimate.id })}
            />
          ))}
          {invoices.items.filter(isInProject).map((invoice) => (
            <MenuRow
              key={invoice.id}
              icon={Receipt}
              title={`Invoice #${invoice.number}`}
              subtitle={formatCurrency(invoice.total)}
              trailing={<Badge {...getInvoiceStatus(invoice, timeZone)} />}
              onPress={() => onOpen(ROUTES.InvoiceDetail, { invoiceId: invoice.id })}
            />
          ))}
        </MenuGroup>
      )}
    </QueryView>
  );
}

/** A `MenuGroup` row that opens a sheet with the project's estimates and invoices. */
export function ProjectRow({ project }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const titleProps = { title: `Project #${project.number}`, subtitle: project.projectType?.name };

  function openDocument(routeName, params) {
    setIsOpen(false);
    navigation.push(routeName, params);
  }

  return (
    <>
      <MenuRow {...titleProps} icon={Folder} onPress={() => setIsOpen(true)} />
      <Sheet {...titleProps} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ProjectDocuments project={project} onOpen={openDocument} />
      </Sheet>
    </>
  );
}
