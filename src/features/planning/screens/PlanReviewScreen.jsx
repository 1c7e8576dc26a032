import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useGetSeasonPlanQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import {
  Card,
  createThemedStyles,
  EmptyView,
  FigureRow,
  PagedList,
  Screen,
  ScreenHeader,
  ScrollListSkeleton,
  Sheet,
  TabStrip,
} from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { RouteOverview } from '../../routes/components/RouteOverview';
import { SkippedJobCard } from '../../routes/components/SkippedJobCard';
import { StopList } from '../../routes/components/StopList';
import { formatDriveTime } from '../../routes/routeText';
import { ApplyPlanFooter } from '../components/ApplyPlanFooter';
import { PlanAgainFooter } from '../components/PlanAgainFooter';
import { PlannedDate } from '../components/PlannedDate';
import { summarizePlan } from '../planSummary';

function formatShortDate(date) {
  return formatDate(date, undefined, 'MMM d');
}

function PlannedDaySheet({ day, onClose }) {
  const styles = useStyles();
  return (
    <Sheet
      isOpen={Boolean(day)}
      onClose={onClose}
      title={day?.crewName}
      subtitle={day && formatDate(day.date, undefined, 'EEEE, MMM d')}
      fullHeight
    >
      {day && (
        <View style={styles.stack}>
          <RouteOverview route={day} height={180} />
          <StopList route={day} />
        </View>
      )}
    </Sheet>
  );
}

function PlanReview({ plan, changeOptionsAction }) {
  const styles = useStyles();
  const { jobCount, driveMinutes, dates } = summarizePlan(plan);
  const [tab, setTab] = useState(jobCount > 0 ? 'days' : 'skipped');
  const [openDay, setOpenDay] = useState(null);

  const header = (
    <View style={[styles.stack, styles.header]}>
      {jobCount > 0 ? (
        <Card padded={false}>
          <FigureRow
            figures={[
              { label: 'Planned', value: jobCount },
              { label: 'Estimated driving', value: formatDriveTime(driveMinutes) },
              { label: 'Done by', value: formatShortDate(dates[dates.length - 1].date) },
            ]}
          />
        </Card>
      ) : (
        <EmptyView
          compact
          icon={CalendarX}
          title="No job could be planned"
          message="Fix the jobs below, or try other dates and crews."
          action={changeOptionsAction}
        />
      )}
      {jobCount > 0 && plan.skipped.length > 0 && (
        <TabStrip
          tabs={[
            { value: 'days', label: 'Days', count: dates.length },
            { value: 'skipped', label: 'Left out', count: plan.skipped.length },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
    </View>
  );

  function renderItem({ item }) {
    if (item.jobId) return <SkippedJobCard job={item} />;
    const { date, crewDays } = item;
    return (
      <PlannedDate date={date} crewDays={crewDays} jobType={plan.jobType} onPressDay={setOpenDay} />
    );
  }

  return (
    <>
      <PagedList
        header={header}
        items={tab === 'days' ? dates : plan.skipped}
        keyExtractor={(item) => item.jobId ?? item.date}
        renderItem={renderItem}
      />
      {tab === 'days' ? (
        <ApplyPlanFooter plan={plan} jobCount={jobCount} />
      ) : (
        <PlanAgainFooter plan={plan} />
      )}
      <PlannedDaySheet day={openDay} onClose={() => setOpenDay(null)} />
    </>
  );
}

export function PlanReviewScreen({ navigation, route: { params } }) {
  const query = useGetSeasonPlanQuery({ id: params.planId });
  const { fromDate, toDate } = query.data ?? {};
  const changeOptionsAction = { label: 'Change options', onPress: () => navigation.goBack() };
  return (
    <Screen>
      <ScreenHeader
        title="Review plan"
        subtitle={fromDate && `${formatShortDate(fromDate)} – ${formatShortDate(toDate)}`}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<ScrollListSkeleton />}>
        {(plan) =>
          plan.days.length + plan.skipped.length > 0 ? (
            <PlanReview plan={plan} changeOptionsAction={changeOptionsAction} />
          ) : (
            <EmptyView
              icon={CalendarCheck}
              title="Nothing to plan"
              message={`There are no unscheduled ${plan.jobType}s.`}
              action={changeOptionsAction}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stack: { gap: spacing.md },
  header: { paddingBottom: spacing.md },
}));
