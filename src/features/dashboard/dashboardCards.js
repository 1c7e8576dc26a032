import { AssistantCard } from '../assistant/components/AssistantCard';
import { RecentMessagesCard } from '../messages/components/RecentMessagesCard';
import { AttentionCard } from './components/AttentionCard';
import { PipelineCard } from './components/PipelineCard';
import { RevenueCard } from './components/RevenueCard';
import { SetupCard } from './components/SetupCard';
import { Shortcuts } from './components/Shortcuts';
import { SummaryTiles } from './components/SummaryTiles';
import { TodayJobsCard } from './components/TodayJobsCard';

/** In screen order. Each card gets `{ dashboard }`, and may render nothing. */
export const DASHBOARD_CARDS = [
  { key: 'setup', Card: SetupCard },
  { key: 'summary', Card: SummaryTiles },
  { key: 'shortcuts', Card: Shortcuts },
  { key: 'assistant', Card: AssistantCard },
  { key: 'attention', Card: AttentionCard },
  { key: 'pipeline', Card: PipelineCard },
  { key: 'todayJobs', Card: TodayJobsCard },
  { key: 'messages', Card: RecentMessagesCard },
  { key: 'revenue', Card: RevenueCard },
];
