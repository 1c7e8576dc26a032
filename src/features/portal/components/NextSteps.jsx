import Check from 'lucide-react-native/icons/check';
import Wallet from 'lucide-react-native/icons/wallet';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { JOB_TYPES } from '../../jobs/jobTypes';
import { getDepositDue } from '../clientStatuses';
import { formatVisitTime } from '../formatting';

function DepositStep({ proposal }) {
  const depositDue = getDepositDue(proposal);
  if (depositDue === 0)
    return <MenuRow icon={Check} tone="success" title="Deposit" subtitle="Paid. Thank you." />;
  return (
    <MenuRow icon={Wallet} title="Deposit" subtitle={`${formatCurrency(depositDue)} is due now.`} />
  );
}

function JobStep({ job, timeZone }) {
  const { label, icon, tone } = JOB_TYPES[job.type];
  if (job.status === 'done')
    return <MenuRow icon={Check} tone="success" title={label} subtitle="Done" />;
  const subtitle = job.start ? formatVisitTime(job, timeZone) : "We'll be in touch to set a date.";
  return <MenuRow icon={icon} tone={tone} title={label} subtitle={subtitle} />;
}

/** The deposit and the visits that follow an approved `proposal`. */
export function NextSteps({ proposal }) {
  const jobs = proposal.jobs.filter((job) => job.status !== 'cancelled');
  const hasDeposit = proposal.deposit > 0;
  if (!hasDeposit && jobs.length === 0) return null;
  return (
    <Section title="What happens next">
      <MenuGroup>
        {hasDeposit && <DepositStep proposal={proposal} />}
        {jobs.map((job) => (
          <JobStep key={job.id} job={job} timeZone={proposal.company.timeZone} />
        ))}
      </MenuGroup>
    </Section>
  );
}
