import {WebView} from 'react-native-webview';

/** iOS draws a PDF by itself. */
export function PdfView({uri, title}: {uri: string; title: string}) {
  return (
    <WebView
      aria-label={title}
      source={{uri}}
      originWhitelist={['*']}
      allowingReadAccessToURL={uri}
      onShouldStartLoadWithRequest={({url}) => url.startsWith('file:')}
    />
  );
}
