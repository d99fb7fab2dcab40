import {useLanguage} from '../../state/hooks';
import {viewerAddress} from './viewerAddress';

const PAGE = '/app/vendor/pdfViewer.html';
const SCRIPT = '/app/vendor/pdfViewer.js';

// The service worker keeps what passes through it. On a first visit the viewer may load before it is there.
navigator.serviceWorker?.addEventListener('controllerchange', () =>
  Promise.allSettled([fetch(PAGE), fetch(SCRIPT)]),
);

const frameStyle = {flex: 1, width: '100%', border: 0};

/** The browsers of phones show no PDF in a frame, so all get the pdf.js page. */
export function PdfView({uri, title}: {uri: string; title: string}) {
  const address = viewerAddress(PAGE, uri, useLanguage());
  return (
    <iframe key={address} src={address} title={title} style={frameStyle} />
  );
}
