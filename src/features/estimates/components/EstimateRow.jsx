import { useNavigation } from '@react-navigation/native';
import { useTimeZone } from '../../../app/useProfile';
import { formatRelativeDate } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { getEstimateStatus } from '../../documents/statuses';

/** A card that opens the estimate. */
export function EstimateRow({ estimate }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();

  return (
    <DocumentRow
      document={estimate}
      noun="Estimate"
      status={getEstimateStatus(estimate)}
      caption={formatRelativeDate(estimate.sentAt ?? estimate.createdAt, timeZone)}
      onPress={() => navigation.navigate(ROUTES.EstimateDetail, { estimateId: estimate.id })}
    />
  );
}
