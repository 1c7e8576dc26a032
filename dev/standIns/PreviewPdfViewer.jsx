import { View } from 'react-native';

const FRAME_STYLE = { flex: 1, border: 0 };

export function PreviewPdfViewer({ file, style }) {
  return (
    <View style={style}>
      <iframe title={file.fileName} src={`${file.uri}#toolbar=0&view=FitH`} style={FRAME_STYLE} />
    </View>
  );
}
