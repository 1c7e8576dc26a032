import { useGetPortalDesignQuery } from '../../../api/api';
import { DesignPage } from '../components/DesignPage';
import { PortalQueryView } from '../components/PortalQueryView';
import { useBackAction } from '../hooks/useBackAction';
import { useDocumentTitle } from '../hooks/useDocumentTitle';

function DesignContent(props) {
  useDocumentTitle(`Your lighting design · ${props.design.company.name}`);
  return <DesignPage {...props} />;
}

export function PortalDesignScreen({ route }) {
  const query = useGetPortalDesignQuery({ id: route.params.designId });
  const goBack = useBackAction();
  return (
    <PortalQueryView query={query} title="Design" onBack={goBack}>
      {(design, refresh) => <DesignContent design={design} onBack={goBack} onRefresh={refresh} />}
    </PortalQueryView>
  );
}
