import { View } from 'react-native';
import { DetailRow } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { OWNERSHIPS } from '../ownerships';

export function SeasonDetails({ estimate }) {
  const { season, isRenewal, ownership, discount, discountDeadline, status } = estimate;
  return (
    <View>
      <DetailRow label="Season" value={isRenewal ? `${season} renewal` : String(season)} />
      <DetailRow label="Lights" value={OWNERSHIPS[ownership]?.label} />
      {discountDeadline && status !== 'approved' && (
        <DetailRow
          label={discount > 0 ? 'Discount until' : 'Discount ended'}
          value={formatDate(discountDeadline)}
        />
      )}
    </View>
  );
}
