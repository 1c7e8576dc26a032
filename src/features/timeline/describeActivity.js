import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import History from 'lucide-react-native/icons/history';
import PenLine from 'lucide-react-native/icons/pen-line';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { formatDateTime } from '../../lib/dates';
import { formatCurrency } from '../../lib/money';
import { ROUTES } from '../../navigation/routeNames';
import { JOB_TYPES } from '../jobs/jobTypes';
import { getStage } from '../pipeline/stages';

const OPPORTUNITY_LINK = { route: ROUTES.OpportunityDetail, paramName: 'opportunityId' };
const ESTIMATE_LINK = { route: ROUTES.EstimateDetail, paramName: 'estimateId' };
const JOB_LINK = { route: ROUTES.JobDetail, paramName: 'jobId' };
const INVOICE_LINK = { route: ROUTES.InvoiceDetail, paramName: 'invoiceId' };

/** For a kind that a newer server added. */
const UNKNOWN_ACTIVITY = { title: 'Client updated', icon: History, tone: 'neutral' };

function describeEstimate({ number, amount }, verb, appearance) {
  const title = `Estimate #${number} ${verb}`;
  return { title, summary: formatCurrency(amount), link: ESTIMATE_LINK, ...appearance };
}

function describeInvoice({ number, amount }, verb, appearance) {
  const title = `Invoice #${number} ${verb}`;
  return { title, summary: formatCurrency(amount), link: INVOICE_LINK, ...appearance };
}

function describePayment({ number, amount, method, balance }, verb, appearance) {
  const remainder = balance > 0 ? `${formatCurrency(balance)} left` : 'Paid in full';
  return {
    title: `${formatCurrency(amount)} ${method} payment ${verb}`,
    summary: `Invoice #${number} · ${remainder}`,
    link: INVOICE_LINK,
    ...appearance,
  };
}

function describeBooking({ jobType, start }, timeZone, verb, appearance) {
  const { label, icon, tone } = JOB_TYPES[jobType];
  const summary = start ? formatDateTime(start, timeZone) : undefined;
  return { title: `${label} ${verb}`, summary, icon, tone, link: JOB_LINK, ...appearance };
}

function describeStageChange({ stage }) {
  const { label, icon, tone } = getStage(stage);
  return { title: `Moved to ${label}`, icon, tone, link: OPPORTUNITY_LINK };
}

/** By the server's activity kind. Each function takes the activity's `details` and the time zone. */
const DESCRIBERS = {
  note: () => ({ title: 'Note', icon: StickyNote, tone: 'warning' }),
  client_added: () => ({ title: 'Client added', icon: UserRoundPlus, tone: 'neutral' }),
  lead_added: () => ({
    title: 'Lead added',
    icon: Sparkles,
    tone: 'primary',
    link: OPPORTUNITY_LINK,
  }),
  job_scheduled: (details, timeZone) => describeBooking(details, timeZone, 'booked'),
  job_rescheduled: (details, timeZone) => describeBooking(details, timeZone, 'moved'),
  job_reassigned: (details, timeZone) => describeBooking(details, timeZone, 'crew changed'),
  job_unscheduled: (details, timeZone) =>
    describeBooking(details, timeZone, 'unscheduled', { tone: 'neutral' }),
  job_cancelled: (details, timeZone) =>
    describeBooking(details, timeZone, 'cancelled', { icon: Ban, tone: 'danger' }),
  job_done: (details, timeZone) =>
    describeBooking(details, timeZone, 'done', { icon: CircleCheck, tone: 'success' }),
  stage_changed: describeStageChange,
  estimate_sent: (details) => describeEstimate(details, 'sent', { icon: Send, tone: 'info' }),
  estimate_viewed: (details) => describeEstimate(details, 'viewed', { icon: Eye, tone: 'primary' }),
  estimate_signed: (details) =>
    describeEstimate(details, 'signed', { icon: PenLine, tone: 'success' }),
  estimate_declined: (details) =>
    describeEstimate(details, 'declined', { icon: CircleX, tone: 'danger' }),
  invoice_issued: (details) => describeInvoice(details, 'issued', { icon: Receipt, tone: 'info' }),
  invoice_voided: (details) => describeInvoice(details, 'voided', { icon: Ban, tone: 'neutral' }),
  payment_received: (details) =>
    describePayment(details, 'received', { icon: HandCoins, tone: 'success' }),
  payment_reversed: (details) =>
    describePayment(details, 'reversed', { icon: Undo2, tone: 'danger' }),
  payment_refunded: (details) =>
    describePayment(details, 'refunded', { icon: Undo2, tone: 'neutral' }),
  refund_failed: (details) =>
    describePayment(details, 'refund failed', { icon: Undo2, tone: 'danger' }),
};

/** Returns `{ title, summary?, icon, tone, link? }`. `link` says how to open `recordId`. */
export function describeActivity({ kind, details }, timeZone) {
  return DESCRIBERS[kind]?.(details, timeZone) ?? UNKNOWN_ACTIVITY;
}

/** Returns who caused `activity`, or undefined if it happened automatically. */
export function getActorName({ user, isByClient, details }, client) {
  return isByClient ? (details.signerName ?? client.name) : user?.name;
}
