import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

interface Props {
  html: string;
  label: string;
  /** The width that the document is laid out for. */
  width: number;
}

/** Shows a document scaled to fit, by its own viewport tag. A pinch zooms in; no script runs. */
export function PageViewer({ html, label }: Props) {
  return (
    <WebView
      source={{ html }}
      aria-label={label}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
