import { usePagedQuery } from '../../../api/usePagedQuery';
import { useProfile } from '../../../app/useProfile';
import { PagedList, Screen, ScreenHeader } from '../../../design-system';
import { useDocumentTitle } from '../hooks/useDocumentTitle';

/** A tab that lists the client's documents from a portal list `endpoint`. */
export function DocumentList({ title, endpoint, empty, renderDocument }) {
  const { company } = useProfile();
  const documents = usePagedQuery(endpoint);
  useDocumentTitle(`${title} · ${company.name}`);
  return (
    <Screen role="main">
      <ScreenHeader large title={title} subtitle={company.name} />
      <PagedList {...documents} empty={empty} renderItem={({ item }) => renderDocument(item)} />
    </Screen>
  );
}
