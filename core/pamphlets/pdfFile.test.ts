import {formatBytes, isWholePdf, pdfFileName} from './pdfFile';

test('a stored PDF keeps its name through an edit; one on another site does not', () => {
  const nameOf = (pdfUrl: string, updatedAt: string) =>
    pdfFileName({pdfUrl, updatedAt});
  expect(nameOf('/media/a.pdf', '1')).toBe(nameOf('/media/a.pdf', '2'));
  expect(nameOf('/media/a.pdf', '1')).not.toBe(nameOf('/media/b.pdf', '1'));
  const elsewhere = 'https://town.example/../観光.pdf';
  expect(nameOf(elsewhere, '1')).not.toBe(nameOf(elsewhere, '2'));
  expect(nameOf(elsewhere, '1')).toMatch(/^[\da-f]{32}\.pdf$/);
});

test('a PDF with padding after its end mark is whole if its size is the published one', () => {
  const ends = {size: 9000, head: '%PDF-1.7', tail: '\0'};
  expect(isWholePdf(ends, 9000)).toBe(true);
  expect(isWholePdf(ends, 9001)).toBe(false);
  expect(isWholePdf({...ends, head: '<html>'}, 9000)).toBe(false);
});

test('sizes read in KB, then in MB', () => {
  expect([0, 1, 999 * 1024, 1000 * 1024, 26_214_400].map(formatBytes)).toEqual([
    '0 KB',
    '1 KB',
    '999 KB',
    '1.0 MB',
    '25.0 MB',
  ]);
});
