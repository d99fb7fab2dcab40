// The page that draws a PDF in Android's web view and in the browser. It is opened as `#file=URI&language=ja`.
import {TouchManager} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  EventBus,
  PDFLinkService,
  PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import {pamphlets} from '../../app/locales/pamphlets';
import {openPdf} from './openPdf';

const ZOOM_STEP = 1.5;
const REDRAW_DELAY_MS = 300;

const given = new URLSearchParams(location.hash.slice(1));
const language = given.get('language') === 'en' ? 'en' : 'ja';
const texts = pamphlets[language].viewer;
document.documentElement.lang = language;

function add<Tag extends keyof HTMLElementTagNameMap>(
  parent: HTMLElement,
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
) {
  return parent.appendChild(
    Object.assign(document.createElement(tag), properties),
  );
}

function createViewer() {
  const container = add(document.body, 'div', {id: 'pages', tabIndex: 0});
  add(container, 'div', {className: 'pdfViewer'});
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({eventBus});
  linkService.externalLinkEnabled = false;
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    removePageBorders: true,
  });
  linkService.setViewer(viewer);
  return viewer;
}

function addControls(viewer: PDFViewer) {
  let fitScale = 1;
  function fitWidth() {
    viewer.currentScaleValue = 'page-width';
    fitScale = viewer.currentScale;
  }
  const zoom = (factor: number, origin?: number[]) =>
    viewer.updateScale({
      scaleFactor: Math.max(factor, fitScale / 2 / viewer.currentScale),
      origin,
      drawingDelay: REDRAW_DELAY_MS,
    });

  const bar = add(document.body, 'div', {id: 'controls'});
  const counter = add(bar, 'span', {});
  const count = () => {
    counter.textContent = `${viewer.currentPageNumber} / ${viewer.pagesCount}`;
  };
  add(bar, 'button', {
    textContent: '−',
    ariaLabel: texts.zoomOut,
    onclick: () => zoom(1 / ZOOM_STEP),
  });
  add(bar, 'button', {
    textContent: '+',
    ariaLabel: texts.zoomIn,
    onclick: () => zoom(ZOOM_STEP),
  });
  void new TouchManager({
    container: viewer.container,
    onPinching: (origin: number[], before: number, now: number) =>
      zoom(now / before, origin),
    onPanning: (right: number, down: number) =>
      viewer.container.scrollBy(-right, -down),
    signal: new AbortController().signal,
  });
  viewer.eventBus.on('pagechanging', count);
  window.addEventListener('resize', fitWidth);
  fitWidth();
  count();
}

async function show() {
  const pdf = await openPdf(given.get('file') ?? '');
  const viewer = createViewer();
  viewer.eventBus.on('pagesinit', () => addControls(viewer));
  viewer.setDocument(pdf);
  (viewer.linkService as PDFLinkService).setDocument(pdf);
  await viewer.firstPagePromise;
}

show().catch(() =>
  add(document.body, 'p', {role: 'alert', textContent: texts.unreadable}),
);
