import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { Button, InlineList, Section } from '../../../design-system';
import { EstimateRow } from '../../estimates/components/EstimateRow';
import { InvoiceRow } from '../../invoices/components/InvoiceRow';
import { PaymentRow } from '../../invoices/components/PaymentRow';
import { JobRow } from '../../jobs/components/JobRow';
import { ClientMessages } from '../../messages/components/ClientMessages';
import { OpportunityRow } from '../../pipeline/components/OpportunityRow';
import { PropertyPhotos } from '../../properties/components/PropertyPhotos';
import { PropertyRow } from '../../properties/components/PropertyRow';
import { ClientTimeline } from '../../timeline/components/ClientTimeline';
import { useClientNavigation } from '../hooks/useClientNavigation';

/** `addAction` is the empty state's action, and a button below the rows once there are some. */
function ClientRecords({ client, endpoint, renderItem, empty, addAction }) {
  const records = usePagedQuery(endpoint, { clientId: client.id });
  return (
    <>
      <InlineList {...records} renderItem={renderItem} empty={{ action: addAction, ...empty }} />
      {addAction && records.items.length > 0 && (
        <Button variant="secondary" icon={Plus} {...addAction} />
      )}
    </>
  );
}

function PropertiesTab({ client }) {
  const { openNewProperty } = useClientNavigation(client);
  return (
    <ClientRecords
      client={client}
      endpoint={api.endpoints.listProperties}
      renderItem={(property) => <PropertyRow property={property} />}
      addAction={{ label: 'Add property', onPress: openNewProperty }}
      empty={{
        icon: House,
        title: 'No properties yet',
        message: 'Add the address to get started.',
      }}
    />
  );
}

function OpportunitiesTab({ client }) {
  const { openNewEstimate } = useClientNavigation(client);
  return (
    <ClientRecords
      client={client}
      endpoint={api.endpoints.listOpportunities}
      renderItem={(opportunity) => <OpportunityRow opportunity={opportunity} />}
      empty={{
        icon: SquareKanban,
        title: 'No leads yet',
        message: 'An estimate puts this client in your pipeline.',
        action: { label: 'Create estimate', onPress: openNewEstimate },
      }}
    />
  );
}

function EstimatesTab({ client }) {
  const { openNewEstimate } = useClientNavigation(client);
  return (
    <ClientRecords
      client={client}
      endpoint={api.endpoints.listEstimates}
      renderItem={(estimate) => <EstimateRow estimate={estimate} />}
      addAction={{ label: 'Create estimate', onPress: openNewEstimate }}
      empty={{
        icon: FileText,
        title: 'No estimates yet',
        message: 'Price the job and send it as a proposal to sign.',
      }}
    />
  );
}

function InvoicesTab({ client }) {
  const { openNewInvoice } = useClientNavigation(client);
  return (
    <ClientRecords
      client={client}
      endpoint={api.endpoints.listInvoices}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      addAction={{ label: 'Create invoice', onPress: openNewInvoice }}
      empty={{
        icon: Receipt,
        title: 'No invoices yet',
        message: 'Bill an approved estimate, or start from scratch.',
      }}
    />
  );
}

function PaymentsTab({ client, onSelectTab }) {
  return (
    <ClientRecords
      client={client}
      endpoint={api.endpoints.listPayments}
      renderItem={(payment) => <PaymentRow payment={payment} />}
      empty={{
        icon: HandCoins,
        title: 'No payments yet',
        message: 'Open an invoice to record a payment.',
        action: { label: 'View invoices', onPress: () => onSelectTab('invoices') },
      }}
    />
  );
}

function JobsTab({ client, onSelectTab }) {
  return (
    <ClientRecords
      client={client}
      endpoint={api.endpoints.listJobs}
      renderItem={(job) => <JobRow job={job} showClient={false} />}
      empty={{
        icon: CalendarDays,
        title: 'No jobs yet',
        message: 'The install and takedown appear when a proposal is approved.',
        action: { label: 'View estimates', onPress: () => onSelectTab('estimates') },
      }}
    />
  );
}

function PhotosTab({ client }) {
  const { openNewProperty } = useClientNavigation(client);
  return (
    <ClientRecords
      client={client}
      endpoint={api.endpoints.listProperties}
      renderItem={(property) => (
        <Section title={property.address}>
          <PropertyPhotos property={property} />
        </Section>
      )}
      empty={{
        icon: Images,
        title: 'No photos yet',
        message: 'Photos are kept with a property.',
        action: { label: 'Add property', onPress: openNewProperty },
      }}
    />
  );
}

/** The tabs of the client screen. `Content` receives `{ client, onSelectTab }`. */
export const CLIENT_TABS = [
  { value: 'properties', label: 'Properties', Content: PropertiesTab },
  { value: 'timeline', label: 'Timeline', Content: ClientTimeline },
  { value: 'messages', label: 'Messages', Content: ClientMessages },
  { value: 'opportunities', label: 'Leads', Content: OpportunitiesTab },
  { value: 'estimates', label: 'Estimates', Content: EstimatesTab },
  { value: 'invoices', label: 'Invoices', Content: InvoicesTab },
  { value: 'payments', label: 'Payments', Content: PaymentsTab },
  { value: 'jobs', label: 'Jobs', Content: JobsTab },
  { value: 'photos', label: 'Photos', Content: PhotosTab },
];
