import {useLanguage} from '../../state/hooks';
import {viewerAddress} from './viewerAddress';

const frameStyle = {flex: 1, width: '100%', border: 0};

/** The browsers of phones show no PDF in a frame, so all get the pdf.js page. */
export function PdfView({uri, title}: {uri: string; title: string}) {
  const address = viewerAddress(
    '/app/vendor/pdfViewer.html',
    uri,
    useLanguage(),
  );
  return (
    <iframe key={address} src={address} title={title} style={frameStyle} />
  );
}
