import { useState } from 'react';
import { calculateTotals } from '../../../lib/money';

/**
 * Applies the client's choice of optional items to an unsigned `proposal`, and returns the repriced
 * copy as `pricedProposal`. A new revision discards the choice, because its indexes may differ.
 */
export function useExtras(proposal) {
  const { revision } = proposal;
  const [selection, setSelection] = useState({ revision, selectedByIndex: {} });
  const selectedByIndex = selection.revision === revision ? selection.selectedByIndex : {};
  const items = proposal.items.map((item, index) => ({
    ...item,
    selected: selectedByIndex[index] ?? item.selected,
  }));

  function selectExtra(index, isSelected) {
    setSelection({ revision, selectedByIndex: { ...selectedByIndex, [index]: isSelected } });
  }

  return {
    pricedProposal: { ...proposal, items, ...calculateTotals({ ...proposal, items }) },
    selectedItemIndexes: items.flatMap((item, index) =>
      item.optional && item.selected ? [index] : [],
    ),
    selectExtra,
  };
}
