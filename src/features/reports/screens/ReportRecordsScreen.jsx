import { usePagedQuery } from '../../../api/usePagedQuery';
import { Card, PagedList, Screen, ScreenHeader } from '../../../design-system';
import { ChartHeadline } from '../../../design-system/charts/ChartHeadline';
import { REPORTS } from '../definitions';
import { formatRange } from '../ranges';

/** The records behind one figure, under that figure as it is now. */
export function ReportRecordsScreen({ navigation, route }) {
  const { reportName, title, range, filters } = route.params;
  const { icon, empty, endpoint, recordsEndpoint, renderRecord, summarizeRecords } =
    REPORTS[reportName];
  const records = usePagedQuery(recordsEndpoint, { ...range, ...filters });
  const { currentData: report, refetch } = endpoint.useQuery(range);

  return (
    <Screen>
      <ScreenHeader
        title={title}
        titleLineCount={2}
        subtitle={formatRange(range)}
        onBack={navigation.goBack}
      />
      <PagedList
        {...records}
        onRefresh={() => Promise.all([records.onRefresh(), refetch()])}
        header={
          report && records.items.length > 0 ? (
            <Card>
              <ChartHeadline {...summarizeRecords(report, filters)} />
            </Card>
          ) : undefined
        }
        empty={{
          icon,
          title: empty.title,
          message: 'Nothing counts toward this figure. Go back to choose another.',
        }}
        renderItem={({ item }) => renderRecord(item, filters)}
      />
    </Screen>
  );
}
