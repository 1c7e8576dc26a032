import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hammer from 'lucide-react-native/icons/hammer';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { formatStock } from './stock';

export const MOVEMENT_KINDS = {
  receipt: {
    icon: PackagePlus,
    tone: 'success',
    describe: ({ toLocation }) => `Received at ${toLocation.name}`,
  },
  transfer: {
    icon: ArrowLeftRight,
    tone: 'primary',
    describe: ({ fromLocation, toLocation }) => `${fromLocation.name} to ${toLocation.name}`,
  },
  adjustment: {
    icon: ClipboardCheck,
    tone: 'info',
    describe: ({ fromLocation, toLocation }) => `Counted at ${(fromLocation ?? toLocation).name}`,
  },
  usage: {
    icon: Hammer,
    tone: 'warning',
    describe: ({ fromLocation, job }) =>
      `Used ${job ? `for ${job.client.name}` : 'on a job'}, from ${fromLocation.name}`,
  },
};

/** Signs the quantity by its effect on the company's total, which a transfer does not change. */
export function formatMovementQty({ kind, qty, item, toLocationId }) {
  if (kind === 'transfer' || qty === 0) return formatStock(qty, item);
  return `${toLocationId ? '+' : '−'}${formatStock(qty, item)}`;
}

/** Returns why a usage went to review, as sentences. */
export function listReviewReasons({ qty, shortfallQty, isJobChanged, item, fromLocation }) {
  const reasons = [];
  if (shortfallQty > 0) {
    const loggedStock = formatStock(qty + shortfallQty, item);
    reasons.push(`Logged ${loggedStock}, but ${fromLocation.name} had ${formatStock(qty, item)}.`);
  }
  if (isJobChanged) reasons.push('The job had been moved, reassigned or cancelled.');
  return reasons;
}
