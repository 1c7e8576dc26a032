import FileDown from 'lucide-react-native/icons/file-down';
import { MenuGroup, MenuRow } from '../../../design-system';
import { useOpenPdf } from '../hooks/useOpenPdf';

export function PdfLink({ source }) {
  const openPdf = useOpenPdf();
  return (
    <MenuGroup>
      <MenuRow
        icon={FileDown}
        title="Get the PDF"
        subtitle={`${source.title}, to save or print`}
        onPress={() => openPdf(source)}
      />
    </MenuGroup>
  );
}
