import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import {
  Button,
  EmptyView,
  InlineList,
  ScrollContent,
  Section,
  StickyFooter,
  Text,
} from '../../../design-system';
import { formatCount } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';
import { formatPropertyCount } from '../importText';
import { ImportEntryCard } from './ImportEntryCard';
import { UnpinnedPropertiesRow } from './UnpinnedPropertiesRow';

function describeCounts({ properties, duplicate }) {
  return [
    properties > 0 && `With ${formatPropertyCount(properties)}.`,
    duplicate > 0 && `${formatCount(duplicate, 'duplicate was', 'duplicates were')} left out.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function ProblemSection({ importId }) {
  const problems = usePagedQuery(api.endpoints.listImportEntries, {
    id: importId,
    outcome: 'problem',
  });
  return (
    <Section title="Not imported">
      <Text color="textSecondary">
        Fix these rows in your file and import it again. Nobody will be added twice.
      </Text>
      <InlineList {...problems} renderItem={(entry) => <ImportEntryCard entry={entry} />} />
    </Section>
  );
}

export function ImportResult({ clientImport: { id, counts } }) {
  const navigation = useNavigation();
  return (
    <>
      <ScrollContent>
        <EmptyView
          role="status"
          icon={CircleCheck}
          tone="success"
          title={`${formatCount(counts.new, 'client')} added`}
          message={describeCounts(counts)}
          style={DESCRIPTION_STYLE}
        />
        <UnpinnedPropertiesRow />
        {counts.problem > 0 && <ProblemSection importId={id} />}
      </ScrollContent>
      <StickyFooter>
        <Button
          label="View clients"
          onPress={() => navigation.popTo(ROUTES.Tabs, { screen: ROUTES.Clients })}
        />
      </StickyFooter>
    </>
  );
}

const DESCRIPTION_STYLE = { flexGrow: 0, paddingTop: 24, paddingBottom: 8 };
