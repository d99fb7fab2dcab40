import {render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {downloads} from '../../testing/fakeDownloads';
import {renderApp} from '../../testing/renderApp';
import {aPamphlet} from '../../testing/sampleItems';
import {startApp} from '../../testing/startApp';
import {PdfView as AndroidPdfView} from './PdfView.android';

jest.mock('../../../generated/pdfViewer.html', () => 7, {virtual: true});
jest.mock('expo-asset', () => ({
  useAssets: asset => [[{localUri: `file:///cache/asset-${asset}.html`}]],
}));

test('iOS is given the downloaded file, and may read nothing else', async () => {
  downloads.answer.mockReturnValue({body: '%PDF-1.7 %%EOF'});
  await renderApp('pamphlets/leaflet', {content: {pamphlets: [aPamphlet()]}});
  const {props} = await screen.findByTestId('web-view');
  expect(props.source.uri).toMatch(
    /^file:\/\/\/documents\/pamphlets\/\w+\.pdf$/,
  );
  expect(props.allowingReadAccessToURL).toBe(props.source.uri);
});

test('Android is given the pdf.js page, which cannot be left', async () => {
  const {store} = await startApp();
  await render(
    <Provider store={store}>
      <AndroidPdfView uri="file:///documents/a.pdf" title="Leaflet" />
    </Provider>,
  );
  const {props} = screen.getByTestId('web-view');
  expect(props.source.uri).toBe(
    'file:///cache/asset-7.html#file=file%3A%2F%2F%2Fdocuments%2Fa.pdf&language=en',
  );
  expect(
    props.onShouldStartLoadWithRequest({url: 'https://visit.example/'}),
  ).toBe(false);
});
