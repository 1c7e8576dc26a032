import Columns3 from 'lucide-react-native/icons/columns-3';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { View } from 'react-native';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { Card, ChipGroup, createThemedStyles, MenuRow, PagedList } from '../../../design-system';
import { formatQuantity } from '../../../lib/numbers';
import { getColumnTitle } from '../importText';
import { CommitFooter } from './CommitFooter';
import { ImportEntryCard } from './ImportEntryCard';

const OUTCOMES = [
  { value: 'new', label: 'New' },
  { value: 'problem', label: 'Problems' },
  { value: 'duplicate', label: 'Duplicates' },
  { value: 'skipped', label: 'Not clients' },
];

const EMPTY = { icon: UserCheck, title: 'No rows to show' };

function renderEntry({ item }) {
  return <ImportEntryCard entry={item} />;
}

function ColumnsRow({ columns, onPress }) {
  const matchedCount = columns.filter((column) => column.field).length;
  const omittedColumns = columns.filter((column) => !column.field && column.example);
  const omittedTitles = omittedColumns.map(getColumnTitle).join(', ');
  return (
    <Card padded={false}>
      <MenuRow
        icon={Columns3}
        title={`${matchedCount} of ${columns.length} columns matched`}
        subtitle={omittedTitles ? `Left out: ${omittedTitles}` : 'Check or change the matches'}
        onPress={onPress}
      />
    </Card>
  );
}

export function ImportPreview({ clientImport, onOpenColumns }) {
  const styles = useStyles();
  const { id, counts, columns } = clientImport;
  const options = OUTCOMES.filter(({ value }) => counts[value] > 0).map((option) => ({
    ...option,
    count: formatQuantity(counts[option.value]),
  }));
  const [selectedOutcome, setSelectedOutcome] = useState('new');
  const outcome = counts[selectedOutcome] > 0 ? selectedOutcome : options[0].value;
  const entries = usePagedQuery(api.endpoints.listImportEntries, { id, outcome });

  const header = (
    <View style={styles.header}>
      <ColumnsRow columns={columns} onPress={onOpenColumns} />
      <ChipGroup
        scrollable
        label="Rows"
        options={options}
        value={outcome}
        onChange={setSelectedOutcome}
      />
    </View>
  );

  return (
    <>
      <PagedList {...entries} header={header} renderItem={renderEntry} empty={EMPTY} />
      <CommitFooter clientImport={clientImport} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md },
}));
