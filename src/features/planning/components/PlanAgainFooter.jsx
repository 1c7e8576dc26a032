import { useNavigation } from '@react-navigation/native';
import { Button, Notice, StickyFooter, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { useProposePlanMutation } from '../planApi';

/** Replaces `plan` on screen with a new proposal that has the same options. */
export function PlanAgainFooter({ plan: { jobType, fromDate, toDate, crewIds } }) {
  const navigation = useNavigation();
  const [proposePlan, { error, isLoading }] = useProposePlanMutation();

  async function planAgain() {
    const { data } = await proposePlan({ jobType, fromDate, toDate, crewIds });
    // The user may have left during the wait.
    if (data && navigation.isFocused()) navigation.replace(ROUTES.PlanReview, { planId: data.id });
  }

  return (
    <StickyFooter>
      {error && <Notice tone="danger" message={error.message} />}
      <Text variant="footnote" color="textSecondary" align="center">
        Fixed a job? Plan again to include it.
      </Text>
      <Button label="Plan again" loading={isLoading} onPress={planAgain} />
    </StickyFooter>
  );
}
