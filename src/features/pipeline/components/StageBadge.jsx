import { Badge } from '../../../design-system';
import { getStage } from '../stages';

export function StageBadge({ stage }) {
  const { label, tone, icon } = getStage(stage);
  return <Badge label={label} tone={tone} icon={icon} />;
}
