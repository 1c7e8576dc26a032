import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { QueryView } from '../../../api/QueryView';
import { useCsvExport } from '../../../api/useCsvExport';
import { useTimeZone } from '../../../app/useProfile';
import {
  Button,
  CoverSkeleton,
  EmptyView,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../../design-system';
import { getToday } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { RangePicker } from '../components/RangePicker';
import { REPORTS } from '../definitions';
import { ALL_TIME_PRESET, findPreset, getExportFile, getPresetRange } from '../ranges';

export function ReportScreen({ navigation, route }) {
  const { reportName, range: initialRange } = route.params;
  const { title, icon, basis, defaultPreset, endpoint, hasRecords, empty, Figures } =
    REPORTS[reportName];
  const today = getToday(useTimeZone());
  const [selection, setSelection] = useState(() =>
    initialRange
      ? { preset: findPreset(initialRange, today), range: initialRange }
      : selectPreset(defaultPreset),
  );
  const query = endpoint.useQuery(selection.range);
  const exportCsv = useCsvExport();

  function selectPreset(preset) {
    return { preset, range: getPresetRange(preset, today) };
  }

  function openRecords(recordsTitle, filters = {}, range = selection.range) {
    navigation.navigate(ROUTES.ReportRecords, { reportName, title: recordsTitle, range, filters });
  }

  function renderReport(report) {
    if (!hasRecords(report)) {
      const showAllTime = {
        label: 'Show all time',
        onPress: () => setSelection(selectPreset(ALL_TIME_PRESET)),
      };
      const isAllTime = selection.preset === ALL_TIME_PRESET;
      return (
        <EmptyView
          icon={icon}
          title={isAllTime ? empty.title : `${empty.title} in these dates`}
          message={empty.message}
          action={isAllTime ? undefined : showAllTime}
        />
      );
    }
    return (
      <>
        <Figures report={report} openRecords={openRecords} />
        <Text variant="footnote" color="textTertiary">
          {basis}
        </Text>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        titleLineCount={2}
        onBack={navigation.goBack}
        actions={
          <Button
            label="Export"
            icon={Share}
            variant="secondary"
            size="small"
            disabled={!query.currentData || !hasRecords(query.currentData)}
            onPress={() =>
              exportCsv({ ...getExportFile(reportName, selection.range), subject: 'this report' })
            }
          />
        }
      >
        <RangePicker selection={selection} onChange={setSelection} />
      </ScreenHeader>
      <QueryView query={query} skeleton={<CoverSkeleton />}>
        {(report) => (
          <ScrollContent onRefresh={query.refetch}>{renderReport(report)}</ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
