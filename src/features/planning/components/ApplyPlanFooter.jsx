import { useNavigation } from '@react-navigation/native';
import { useApplySeasonPlanMutation, useGetCompanyQuery } from '../../../api/api';
import { Button, Notice, showToast, StickyFooter, useConfirm } from '../../../design-system';
import { formatCount } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';

export function ApplyPlanFooter({ plan, jobCount }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { data: company } = useGetCompanyQuery();
  const [applyPlan, { error, isLoading }] = useApplySeasonPlanMutation();
  const jobsLabel = formatCount(jobCount, plan.jobType);

  async function bookJobs() {
    const isConfirmed = await confirm({
      title: `Book ${jobsLabel}?`,
      message: company?.sendVisitEmails
        ? 'They go on the calendar, and each client is emailed their day and time.'
        : 'They go on the calendar in this order.',
      confirmLabel: 'Book',
    });
    if (!isConfirmed) return;
    const { data } = await applyPlan({ id: plan.id });
    if (!data) return;
    showToast({ tone: 'success', message: `${jobsLabel} booked` });
    navigation.popTo(ROUTES.Tabs, { screen: ROUTES.Calendar, params: { date: plan.days[0].date } });
  }

  if (error?.code === 'plan_outdated') {
    return (
      <StickyFooter>
        <Notice tone="danger" title="This plan is out of date" message={error.message} />
        <Button label="Plan again" onPress={() => navigation.goBack()} />
      </StickyFooter>
    );
  }
  return (
    <StickyFooter>
      {error && <Notice tone="danger" message={error.message} />}
      <Button label={`Book ${jobsLabel}`} loading={isLoading} onPress={bookJobs} />
    </StickyFooter>
  );
}
