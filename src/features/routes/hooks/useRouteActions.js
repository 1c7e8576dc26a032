import { useState } from 'react';
import { useUpdateRouteMutation } from '../../../api/api';
import { useHaptics } from '../../../design-system';
import { usePendingAction } from '../../../forms/usePendingAction';
import { useFindBestRouteMutation } from '../routeApi';

/** `outcome` is `{ optimization, previousJobIds }` after `optimize`, until `undo`. */
export function useRouteActions({ date, crewId, jobIds }) {
  const haptics = useHaptics();
  const [findBestRoute] = useFindBestRouteMutation();
  const [updateRoute] = useUpdateRouteMutation();
  const { pendingAction, runAction } = usePendingAction();
  const [outcome, setOutcome] = useState(null);

  function optimize() {
    return runAction('optimize', async () => {
      const optimization = await findBestRoute({ date, crewId }).unwrap();
      haptics.trigger('success');
      setOutcome({ optimization, previousJobIds: jobIds });
    });
  }

  function undo() {
    return runAction('undo', async () => {
      await updateRoute({ body: { date, crewId, jobIds: outcome.previousJobIds } }).unwrap();
      setOutcome(null);
    });
  }

  // A later change to the route makes the outcome untrue.
  const isOutcomeCurrent = outcome?.optimization.jobIds.join() === jobIds.join();
  return { outcome: isOutcomeCurrent ? outcome : null, pendingAction, optimize, undo };
}
