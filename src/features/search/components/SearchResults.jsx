import { useNavigation } from '@react-navigation/native';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import SearchX from 'lucide-react-native/icons/search-x';
import { Card, EmptyView, MenuRow, Section, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { BinCard } from '../../bins/components/BinRow';
import { ClientRow } from '../../clients/components/ClientRow';
import { EstimateRow } from '../../estimates/components/EstimateRow';
import { InvoiceRow } from '../../invoices/components/InvoiceRow';

function ProjectRow({ project: { number, client, projectType } }) {
  const navigation = useNavigation();
  return (
    <Card padded={false}>
      <MenuRow
        icon={FolderKanban}
        title={client.name}
        subtitle={[`Project #${number}`, projectType?.name].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate(ROUTES.ClientDetail, { clientId: client.id })}
      />
    </Card>
  );
}

// Exact number matches come before the clients whose address or phone contains those digits.
const GROUPS = [
  {
    key: 'estimates',
    title: 'Estimates',
    renderRow: (item) => <EstimateRow key={item.id} estimate={item} />,
  },
  {
    key: 'invoices',
    title: 'Invoices',
    renderRow: (item) => <InvoiceRow key={item.id} invoice={item} />,
  },
  {
    key: 'projects',
    title: 'Projects',
    renderRow: (item) => <ProjectRow key={item.id} project={item} />,
  },
  {
    key: 'bins',
    title: 'Storage bins',
    renderRow: (item) => <BinCard key={item.id} bin={item} />,
  },
  {
    key: 'clients',
    title: 'Clients',
    renderRow: (item) => <ClientRow key={item.id} client={item} />,
  },
];

export function SearchResults({ results }) {
  const groups = GROUPS.filter((group) => results[group.key].length > 0);

  if (groups.length === 0) {
    return (
      <EmptyView
        compact
        icon={SearchX}
        title="No results"
        message="Check the spelling, or try part of a name, street or phone number."
      />
    );
  }

  return (
    <>
      {groups.map(({ key, title, renderRow }) => (
        <Section key={key} title={title}>
          {results[key].map(renderRow)}
        </Section>
      ))}
      {results.hasMoreClients && (
        <Text variant="footnote" color="textSecondary" align="center">
          More clients match. Keep typing to narrow the list.
        </Text>
      )}
    </>
  );
}
