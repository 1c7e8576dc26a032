import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { api } from '../../../api/api';
import { Section } from '../../../design-system';
import { DonutChartCard } from '../../../design-system/charts/DonutChartCard';
import { formatCurrency } from '../../../lib/money';
import { formatCount, formatQuantity } from '../../../lib/numbers';
import { OpportunityRow } from '../../pipeline/components/OpportunityRow';
import { getLeadSourceLabel } from '../../pipeline/leadSources';
import { BreakdownCard } from '../components/BreakdownCard';
import { TileRow } from '../components/TileRow';
import { formatWinRate } from '../formatFigures';
import { DEFAULT_PRESET } from '../ranges';

const OUTCOMES = [
  { key: 'won', label: 'Won', color: 'success' },
  { key: 'lost', label: 'Lost', color: 'controlOff' },
  { key: 'open', label: 'Open', color: 'primary' },
];
const NO_LEADS = { leadCount: 0, wonCount: 0, lostCount: 0, openCount: 0, wonValue: 0 };

function getSourceFilter(row) {
  return row.leadSource ?? 'none';
}

function SourceCard({ row, openRecords }) {
  const title = getLeadSourceLabel(row.leadSource) ?? 'No source';
  const leadSource = getSourceFilter(row);
  return (
    <BreakdownCard
      title={title}
      subtitle={`${formatCount(row.leadCount, 'lead')} · ${formatCurrency(row.wonValue)} won`}
      value={formatWinRate(row.winRate)}
      meter={{ value: row.winRate ?? 0, max: 100, tone: 'success' }}
      onPress={() => openRecords(title, { leadSource })}
      figures={OUTCOMES.map(({ key, label }) => ({
        label,
        value: formatQuantity(row[`${key}Count`]),
        onPress: () => openRecords(title, { leadSource, outcome: key }),
      }))}
    />
  );
}

function WinRateFigures({ report: { rows, total }, openRecords }) {
  return (
    <>
      <TileRow
        tiles={[
          {
            icon: UserPlus,
            label: 'Leads',
            value: formatQuantity(total.leadCount),
            onPress: () => openRecords('Leads'),
          },
          {
            icon: Trophy,
            tone: 'success',
            label: 'Value won',
            value: formatCurrency(total.wonValue),
            onPress: () => openRecords('Won leads', { outcome: 'won' }),
          },
        ]}
      />
      <DonutChartCard
        headline={formatWinRate(total.winRate)}
        caption="Win rate"
        slices={OUTCOMES.map((outcome) => ({
          ...outcome,
          value: total[`${outcome.key}Count`],
          valueLabel: formatQuantity(total[`${outcome.key}Count`]),
        }))}
        onPressHeadline={() => openRecords('Leads')}
        onPressSlice={({ key, label }) => openRecords(`${label} leads`, { outcome: key })}
      />
      <Section title="By lead source">
        {rows.map((row) => (
          <SourceCard key={getSourceFilter(row)} row={row} openRecords={openRecords} />
        ))}
      </Section>
    </>
  );
}

function summarizeRecords({ rows, total }, { leadSource, outcome }) {
  const figures = leadSource
    ? (rows.find((row) => getSourceFilter(row) === leadSource) ?? NO_LEADS)
    : total;
  const { leadCount, wonCount, lostCount, openCount, wonValue } = figures;
  if (!outcome) {
    const caption = `${formatQuantity(wonCount)} won, ${formatQuantity(lostCount)} lost, ${formatQuantity(openCount)} open`;
    return { headline: formatCount(leadCount, 'lead'), caption };
  }
  return {
    headline: `${formatQuantity(figures[`${outcome}Count`])} ${outcome}`,
    caption:
      outcome === 'won'
        ? `Worth ${formatCurrency(wonValue)}`
        : `Of ${formatCount(leadCount, 'lead')}`,
  };
}

export const winRateReport = {
  title: 'Win rate',
  subtitle: 'Which lead sources turn into jobs',
  icon: Trophy,
  tone: 'success',
  basis:
    'The leads added in these dates, as they stand today. The win rate is won out of won and lost, so open leads don’t lower it.',
  defaultPreset: DEFAULT_PRESET,
  endpoint: api.endpoints.getWinRateReport,
  recordsEndpoint: api.endpoints.listWinRateRecords,
  hasRecords: ({ rows }) => rows.length > 0,
  empty: { title: 'No leads', message: 'Add leads in Pipeline, with where they heard about you.' },
  Figures: WinRateFigures,
  renderRecord: (opportunity) => <OpportunityRow opportunity={opportunity} />,
  summarizeRecords,
};
