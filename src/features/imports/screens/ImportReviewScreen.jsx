import Columns3 from 'lucide-react-native/icons/columns-3';
import FileX from 'lucide-react-native/icons/file-x';
import { QueryView } from '../../../api/QueryView';
import {
  EmptyView,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { ImportPreview } from '../components/ImportPreview';
import { ImportProgress } from '../components/ImportProgress';
import { ImportResult } from '../components/ImportResult';
import { useImportQuery } from '../hooks/useImportQuery';

function ImportContent({ clientImport, navigation }) {
  const { id, status, step, code, message } = clientImport;
  const openColumns = () => navigation.navigate(ROUTES.ImportColumns, { importId: id });

  if (status === 'pending') return <ImportProgress clientImport={clientImport} />;
  if (step === 'commit' && status === 'ready') return <ImportResult clientImport={clientImport} />;
  if (code === 'no_name_column') {
    return (
      <EmptyView
        icon={Columns3}
        title="Which column has the names?"
        message={message}
        action={{ label: 'Match columns', onPress: openColumns }}
      />
    );
  }
  if (step === 'preview' && status === 'failed') {
    return (
      <EmptyView
        role="alert"
        icon={FileX}
        tone="danger"
        title="This file can't be imported"
        message={message}
        action={{ label: 'Choose another file', onPress: () => navigation.goBack() }}
      />
    );
  }
  return <ImportPreview clientImport={clientImport} onOpenColumns={openColumns} />;
}

export function ImportReviewScreen({ navigation, route: { params } }) {
  const query = useImportQuery(params.importId);
  const { step, fileName, sheetName } = query.currentData ?? {};

  return (
    <Screen>
      <ScreenHeader
        title={step === 'commit' ? 'Import clients' : 'Review import'}
        subtitle={[fileName, sheetName].filter(Boolean).join(' · ')}
        onBack={navigation.goBack}
      />
      <QueryView
        query={query}
        skeleton={
          <ScrollContent>
            <ListSkeleton />
          </ScrollContent>
        }
      >
        {(clientImport) => <ImportContent clientImport={clientImport} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
