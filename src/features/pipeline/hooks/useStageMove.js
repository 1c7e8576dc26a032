import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast, useHaptics } from '../../../design-system';
import { moveOpportunity } from '../moveOpportunity';
import { getStage } from '../stages';

/** Moves opportunities between stages. Render `<MoveSheets {...sheetProps} />` with it. */
export function useStageMove() {
  const dispatch = useDispatch();
  const haptics = useHaptics();
  const [sheet, setSheet] = useState({ name: null, opportunity: null });

  async function saveMove(opportunity, body) {
    await dispatch(moveOpportunity(opportunity, body));
    const message = `${opportunity.client.name} moved to ${getStage(body.stage).label}`;
    showToast({ tone: 'success', message });
  }

  async function requestMove(opportunity, stage) {
    if (stage === opportunity.stage) return;
    if (stage === 'lost') {
      setSheet({ name: 'lostReason', opportunity });
      return;
    }
    try {
      await saveMove(opportunity, { stage });
    } catch (error) {
      haptics.trigger('error');
      const message = `Couldn't move to ${getStage(stage).label}. ${error.message}`;
      showToast({ tone: 'danger', message });
    }
  }

  return {
    requestMove,
    openStageSheet: (opportunity) => setSheet({ name: 'stage', opportunity }),
    sheetProps: {
      openSheet: sheet.name,
      opportunity: sheet.opportunity,
      onClose: () => setSheet({ ...sheet, name: null }),
      onSelectStage: (stage) => requestMove(sheet.opportunity, stage),
      onSaveLost: ({ lostReason }) => saveMove(sheet.opportunity, { stage: 'lost', lostReason }),
    },
  };
}
