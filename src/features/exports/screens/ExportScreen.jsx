import Banknote from 'lucide-react-native/icons/banknote';
import Percent from 'lucide-react-native/icons/percent';
import Receipt from 'lucide-react-native/icons/receipt';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, Screen, ScreenHeader, ScrollContent, Section } from '../../../design-system';
import { getToday } from '../../../lib/dates';
import { RangePicker } from '../../reports/components/RangePicker';
import { getPresetRange, getRangeFile } from '../../reports/ranges';
import { useIsAdmin } from '../../settings/hooks/useIsAdmin';
import { ArchiveSection } from '../components/ArchiveSection';
import { CsvRow } from '../components/CsvRow';

const DEFAULT_PRESET = 'lastMonth';
const CLIENTS_FILE = { path: '/exports/clients.csv', fileName: 'clients.csv' };

const LEDGERS = [
  {
    name: 'invoice-lines',
    title: 'Invoice lines',
    subtitle: 'Each item, discount and tax billed',
    icon: Receipt,
  },
  {
    name: 'payments',
    title: 'Payments',
    subtitle: 'Money received and refunded',
    icon: Banknote,
    tone: 'success',
  },
  {
    name: 'tax',
    title: 'Sales tax',
    subtitle: 'Taxable sales and tax by invoice',
    icon: Percent,
    tone: 'info',
  },
];

export function ExportScreen({ navigation }) {
  const isAdmin = useIsAdmin();
  const today = getToday(useTimeZone());
  const [selection, setSelection] = useState({
    preset: DEFAULT_PRESET,
    range: getPresetRange(DEFAULT_PRESET, today),
  });

  return (
    <Screen>
      <ScreenHeader
        large
        title="Export"
        subtitle="CSV files open in any spreadsheet"
        onBack={navigation.goBack}
      />
      <ScrollContent>
        <Section title="For your bookkeeper">
          <RangePicker selection={selection} onChange={setSelection} />
          <MenuGroup>
            {LEDGERS.map(({ name, ...rowProps }) => (
              <CsvRow
                key={name}
                file={getRangeFile(`/exports/${name}.csv`, name, selection.range)}
                {...rowProps}
              />
            ))}
          </MenuGroup>
        </Section>
        <Section title="Client list">
          <MenuGroup>
            <CsvRow
              file={CLIENTS_FILE}
              title="Clients"
              subtitle="With addresses and bins"
              icon={Users}
            />
          </MenuGroup>
        </Section>
        {isAdmin && <ArchiveSection />}
      </ScrollContent>
    </Screen>
  );
}
