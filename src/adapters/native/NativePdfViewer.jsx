import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

export function NativePdfViewer({ file, onError, style }) {
  return (
    <Pdf
      source={{ uri: file.uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onError={onError}
      style={style}
    />
  );
}
