import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, MenuRow } from '../../../design-system';
import { formatDateTime } from '../../../lib/dates';
import { getStage } from '../stages';

export function StageHistory({ history }) {
  const timeZone = useTimeZone();
  return (
    <MenuGroup>
      {history.map(({ id, stage, lostReason, user, createdAt }) => {
        const { label, icon, tone } = getStage(stage);
        return (
          <MenuRow
            key={id}
            title={lostReason ? `${label}: ${lostReason}` : label}
            subtitle={`${formatDateTime(createdAt, timeZone)}\n${user?.name ?? 'Followed the estimate'}`}
            icon={icon}
            tone={tone}
          />
        );
      })}
    </MenuGroup>
  );
}
