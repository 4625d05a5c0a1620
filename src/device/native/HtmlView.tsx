import { useEffect, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../Device';

export function HtmlView({ html, label, message }: HtmlViewProps) {
  const webViewRef = useRef<WebView>(null);
  // The page loads again after the system ends its process.
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    if (loadCount > 0) {
      // The library's own postMessage dispatches on `document` on Android, but `window` on iOS.
      const script = `window.postMessage(${JSON.stringify(message)}, '*'); true;`;
      webViewRef.current?.injectJavaScript(script);
    }
  }, [loadCount, message]);

  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={{ html }}
      originWhitelist={['about:blank']}
      scrollEnabled={false}
      overScrollMode="never"
      onLoadEnd={() => setLoadCount(count => count + 1)}
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
