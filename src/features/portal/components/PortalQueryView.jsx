import { isTransientError } from '../../../api/ApiError';
import { QueryView } from '../../../api/QueryView';
import { Screen, ScreenHeader } from '../../../design-system';

/** A QueryView whose `children` are a full-bleed page. Its other states get a plain header. */
export function PortalQueryView({ query, title, onBack, children }) {
  const { currentData, error } = query;
  const isRefused = Boolean(error) && !isTransientError(error);

  if (currentData && !isRefused) return children(currentData);
  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} />
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
