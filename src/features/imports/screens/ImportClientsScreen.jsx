import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import {
  Button,
  Card,
  EmptyView,
  MenuGroup,
  MenuRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  StickyFooter,
  Text,
} from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { ROUTES } from '../../../navigation/routeNames';
import { useImportUpload } from '../hooks/useImportUpload';

const SOURCES = [
  {
    title: 'Your own spreadsheet',
    note: "All it needs is names. Addresses, phones, emails, notes, bins and last season's prices come along too.",
  },
  { title: 'Jobber', note: 'Export your clients as CSV.' },
  { title: 'Housecall Pro', note: 'Export your customer list.' },
  { title: 'QuickBooks Online', note: 'Export the Customer Contact List report.' },
  { title: 'Google Contacts', note: 'Export your contacts as Google CSV.' },
];

export function ImportClientsScreen({ navigation }) {
  const upload = useImportUpload(({ id }) =>
    navigation.navigate(ROUTES.ImportReview, { importId: id }),
  );

  return (
    <Screen>
      <ScreenHeader title="Import clients" onBack={navigation.goBack} />
      <ScrollContent>
        <Card padded={false}>
          <EmptyView
            compact
            icon={FileSpreadsheet}
            title="Bring your client list"
            message="You'll see a preview first. Nothing is added until you confirm, and no client is emailed."
          />
        </Card>
        <MenuGroup title="Works with">
          {SOURCES.map((source) => (
            <MenuRow key={source.title} {...source} />
          ))}
        </MenuGroup>
      </ScrollContent>
      <StickyFooter>
        <SubmitErrorNotice error={upload.error} onRetry={upload.retryUpload} />
        <Button
          label="Choose file"
          icon={FileUp}
          loading={upload.isUploading}
          onPress={upload.pickAndUploadFile}
        />
        <Text variant="caption" color="textSecondary" align="center">
          CSV, TSV or XLSX, up to 20 MB and 50,000 rows
        </Text>
      </StickyFooter>
    </Screen>
  );
}
