import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Route from 'lucide-react-native/icons/route';
import { useEffect, useRef } from 'react';
import {
  Button,
  EmptyView,
  Notice,
  ScrollContent,
  Section,
  StickyFooter,
} from '../../../design-system';
import { FieldRow } from '../../../forms/FieldRow';
import { formatDuration } from '../../../lib/timeOfDay';
import { ROUTES } from '../../../navigation/routeNames';
import { useRouteActions } from '../hooks/useRouteActions';
import { describeOptimization } from '../routeText';
import { RouteOverview } from './RouteOverview';
import { SkippedJobCard } from './SkippedJobCard';
import { StopList } from './StopList';

function OutcomeNotice({ outcome, onUndo }) {
  const { canUndo, ...props } = describeOptimization(outcome.optimization, outcome.previousJobIds);
  return <Notice {...props} action={canUndo ? { label: 'Undo', onPress: onUndo } : undefined} />;
}

export function RouteDetail({ route, crew, onRefresh }) {
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const { outcome, pendingAction, optimize, undo } = useRouteActions(route);
  const { date, crewId, stops, skipped, overtimeMinutes } = route;
  const routableCount =
    stops.length + skipped.filter((job) => job.reason === 'window_conflict').length;

  useEffect(() => {
    if (outcome) scrollRef.current?.scrollTo({ y: 0 });
  }, [outcome]);

  return (
    <>
      <ScrollContent ref={scrollRef} onRefresh={onRefresh}>
        {stops.length + skipped.length === 0 && (
          <EmptyView
            icon={Route}
            title="No stops on this day"
            message={`Book jobs for ${crew.name} and their route appears here.`}
            action={{ label: 'Plan season', onPress: () => navigation.navigate(ROUTES.PlanSeason) }}
          />
        )}
        {outcome && <OutcomeNotice outcome={outcome} onUndo={undo} />}
        {stops.length > 0 && (
          <>
            <RouteOverview route={route} interactive />
            {overtimeMinutes > 0 && (
              <Notice
                tone="warning"
                message={`This runs ${formatDuration(overtimeMinutes)} past the crew’s working hours.`}
              />
            )}
            {!route.base && (
              <Notice
                message={`${crew.name} has no start location, so the drive out and back isn’t counted.`}
                action={{
                  label: 'Set location',
                  onPress: () => navigation.navigate(ROUTES.CrewForm, { crew }),
                }}
              />
            )}
            <StopList
              route={route}
              onPressStop={({ jobId }) => navigation.navigate(ROUTES.JobDetail, { jobId })}
            />
          </>
        )}
        {skipped.length > 0 && (
          <Section title="Not on the route">
            {skipped.map((job) => (
              <SkippedJobCard key={job.jobId} job={job} />
            ))}
          </Section>
        )}
      </ScrollContent>
      {routableCount > 1 && (
        <StickyFooter>
          <FieldRow>
            <Button
              label="Reorder"
              icon={ArrowUpDown}
              variant="secondary"
              disabled={Boolean(pendingAction) || stops.length < 2}
              onPress={() => navigation.navigate(ROUTES.ReorderRoute, { date, crewId })}
            />
            <Button
              label="Optimize"
              icon={Route}
              loading={pendingAction === 'optimize'}
              onPress={optimize}
            />
          </FieldRow>
        </StickyFooter>
      )}
    </>
  );
}
