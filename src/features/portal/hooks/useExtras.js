import { useState } from 'react';
import { calculateTotals } from '../../../lib/money';

function getChoiceKey({ description, qty, unitPrice }, index) {
  return JSON.stringify([index, description, qty, unitPrice]);
}

/**
 * Applies the client's choice of optional items to an unsigned `proposal`, and returns the repriced
 * copy as `pricedProposal`. A new revision discards the choice of each item that it moves or changes.
 */
export function useExtras(proposal) {
  const [selectedByKey, setSelectedByKey] = useState({});
  const items = proposal.items.map((item, index) => ({
    ...item,
    selected: selectedByKey[getChoiceKey(item, index)] ?? item.selected,
  }));

  function selectExtra(index, isSelected) {
    setSelectedByKey({ ...selectedByKey, [getChoiceKey(items[index], index)]: isSelected });
  }

  return {
    pricedProposal: { ...proposal, items, ...calculateTotals({ ...proposal, items }) },
    selectedItemIndexes: items.flatMap((item, index) =>
      item.optional && item.selected ? [index] : [],
    ),
    selectExtra,
  };
}
