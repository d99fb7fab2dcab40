import {useAssets} from 'expo-asset';
import {WebView} from 'react-native-webview';
import viewerAsset from '../../../generated/pdfViewer.html';
import {useLanguage} from '../../state/hooks';
import {viewerAddress} from './viewerAddress';

/** Android's web view would download a PDF, so it gets a page that draws one with pdf.js. */
export function PdfView({uri, title}: {uri: string; title: string}) {
  const language = useLanguage();
  const [assets, error] = useAssets(viewerAsset);
  const page = assets?.[0]?.localUri;
  if (error) {
    throw error;
  }
  return page ? (
    <WebView
      aria-label={title}
      source={{uri: viewerAddress(page, uri, language)}}
      originWhitelist={['*']}
      allowFileAccess
      // The page is ours, and its content policy keeps it off the network.
      allowFileAccessFromFileURLs
      onShouldStartLoadWithRequest={({url}) => url.startsWith(page)}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      // Enlarged text would move the unseen text off the drawn letters.
      textZoom={100}
    />
  ) : null;
}
