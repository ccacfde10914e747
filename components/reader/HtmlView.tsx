import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { sealHtml, type HtmlViewProps } from './sealedHtml';

export function HtmlView({ html }: HtmlViewProps) {
  return (
    <WebView
      source={{ html: sealHtml(html) }}
      javaScriptEnabled={false}
      // An address outside this list would be handed to the phone's browser, so all are let through and refused below.
      originWhitelist={['*']}
      // iOS asks about the page itself too.
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      domStorageEnabled={false}
      incognito
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
