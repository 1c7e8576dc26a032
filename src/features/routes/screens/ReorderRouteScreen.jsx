import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useGetRouteQuery, useUpdateRouteMutation } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import {
  Button,
  Card,
  CoverSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  showToast,
  StickyFooter,
  useHaptics,
} from '../../../design-system';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { usePendingAction } from '../../../forms/usePendingAction';
import { RouteMap } from '../components/RouteMap';
import { SortableStopRow } from '../components/SortableStopRow';
import { useStopDrag } from '../hooks/useStopDrag';
import { moveItem } from '../stopOrder';

const ROW_HEIGHT = 68;
const MAP_HEIGHT_SHARE = 0.24;

/** Applies `jobIds` to the loaded `stops`, which a colleague may change. New stops come last. */
function sortStops(stops, jobIds) {
  return [
    ...jobIds.flatMap((jobId) => stops.filter((stop) => stop.jobId === jobId)),
    ...stops.filter((stop) => !jobIds.includes(stop.jobId)),
  ];
}

function RouteEditor({ route, onSaved }) {
  const haptics = useHaptics();
  const { fontScale, height } = useWindowDimensions();
  const drag = useStopDrag();
  const [updateRoute] = useUpdateRouteMutation();
  const { pendingAction, runAction } = usePendingAction();
  const [draftJobIds, setDraftJobIds] = useState([]);

  const stops = sortStops(route.stops, draftJobIds);
  const jobIds = stops.map((stop) => stop.jobId);
  const isDirty = jobIds.join() !== route.jobIds.join();
  const { allowLeaving } = useDiscardConfirmation(isDirty);
  const rowHeight = ROW_HEIGHT * Math.max(1, fontScale);

  function moveStop(fromIndex, toIndex) {
    haptics.trigger('selection');
    setDraftJobIds(moveItem(jobIds, fromIndex, toIndex));
  }

  function saveOrder() {
    return runAction('save', async () => {
      const body = { date: route.date, crewId: route.crewId, jobIds };
      const savedRoute = await updateRoute({ body }).unwrap();
      showToast(
        savedRoute.stops.some((stop) => stop.lateMinutes > 0)
          ? { tone: 'warning', message: 'Order saved, but it misses a time window' }
          : { tone: 'success', message: 'Order saved' },
      );
      allowLeaving();
      onSaved();
    });
  }

  return (
    <>
      <ScrollContent {...drag.edgeScroll.scrollProps}>
        <Card padded={false} style={styles.mapCard}>
          <RouteMap base={route.base} stops={stops} height={height * MAP_HEIGHT_SHARE} />
        </Card>
        <View style={{ height: stops.length * rowHeight }}>
          {stops.map((stop, index) => (
            <SortableStopRow
              key={stop.jobId}
              stop={stop}
              index={index}
              rowCount={stops.length}
              rowHeight={rowHeight}
              drag={drag}
              onMove={moveStop}
            />
          ))}
        </View>
      </ScrollContent>
      <StickyFooter>
        <Button
          label="Save order"
          disabled={!isDirty}
          loading={Boolean(pendingAction)}
          onPress={saveOrder}
        />
      </StickyFooter>
    </>
  );
}

export function ReorderRouteScreen({ navigation, route: { params } }) {
  const query = useGetRouteQuery({ date: params.date, crewId: params.crewId });
  return (
    <Screen>
      <ScreenHeader
        title="Reorder stops"
        subtitle="Drag a number, or use the arrows"
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<CoverSkeleton />}>
        {(route) => <RouteEditor route={route} onSaved={navigation.goBack} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ mapCard: { overflow: 'hidden' } });
