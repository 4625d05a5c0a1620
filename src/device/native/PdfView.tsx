import Pdf from 'react-native-pdf';
import { useTheme } from '@/theme';
import type { PdfViewProps } from '../Device';

export function PdfView({ file, onError }: PdfViewProps) {
  const { colors } = useTheme();
  return (
    <Pdf
      source={{ uri: file.uri }}
      // The library's default turns certificate checks off.
      trustAllCerts={false}
      onError={onError}
      style={{ flex: 1, backgroundColor: colors.background }}
    />
  );
}
