import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useGetStageTotalsQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useRefreshWithTags } from '../../../api/useRefreshWithTags';
import {
  EmptyView,
  FloatingAddButton,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { Board } from '../board/Board';
import { BoardSkeleton } from '../board/BoardSkeleton';
import { STAGES } from '../stages';

const OPEN_STAGES = STAGES.filter((stage) => stage.isOpen);

function sumTotals(totals, stages, field) {
  return stages.reduce((sum, stage) => sum + totals[stage.value][field], 0);
}

function describeOpenLeads(totals) {
  const count = sumTotals(totals, OPEN_STAGES, 'count');
  if (count === 0) return 'No open leads';
  return `${count} open · ${formatCurrency(sumTotals(totals, OPEN_STAGES, 'value'))}`;
}

export function PipelineScreen({ navigation, route }) {
  const query = useGetStageTotalsQuery();
  const refreshBoard = useRefreshWithTags(query, ['opportunities']);
  const [width, setWidth] = useState(useWindowDimensions().width);

  function openNewLead() {
    navigation.navigate(ROUTES.NewLead);
  }

  function renderBoard(totals) {
    if (sumTotals(totals, STAGES, 'count') === 0) {
      return (
        <ScrollContent onRefresh={refreshBoard}>
          <EmptyView
            icon={SquareKanban}
            title="No leads yet"
            message="Add a lead and follow it from first call to signed job."
            action={{ label: 'New lead', icon: Plus, onPress: openNewLead }}
          />
        </ScrollContent>
      );
    }
    return (
      <>
        <Board
          width={width}
          totals={totals}
          requestedStage={route.params?.stage}
          onStageShown={() => navigation.setParams({ stage: undefined })}
          onRefresh={refreshBoard}
        />
        <FloatingAddButton label="New lead" onPress={openNewLead} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Pipeline"
        large
        subtitle={query.currentData && describeOpenLeads(query.currentData)}
      />
      <View
        style={styles.content}
        // A hidden tab can be laid out with no width.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <QueryView query={query} skeleton={<BoardSkeleton />}>
          {renderBoard}
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
