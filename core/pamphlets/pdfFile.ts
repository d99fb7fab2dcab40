import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {isStoredMedia} from '../media';
import type {Pamphlet} from '../schemas/pamphlet';

/** How far from each end of a file its marks are looked for. */
export const PDF_MARK_BYTES = 2048;

export type FileEnds = {size: number; head: string; tail: string};

/** Changes when the PDF is replaced. Another site may replace it under one address, so there any edit counts. */
export function pdfFileName({pdfUrl, updatedAt}: Pamphlet) {
  const edition = isStoredMedia(pdfUrl) ? pdfUrl : `${updatedAt} ${pdfUrl}`;
  return `${bytesToHex(sha256(utf8ToBytes(edition))).slice(0, 32)}.pdf`;
}

/** False for a file that was cut short, and for a sign-in page sent in its place. */
export const isWholePdf = (
  {size, head, tail}: FileEnds,
  expectedSize: number,
) =>
  head.includes('%PDF-') && (size === expectedSize || tail.includes('%%EOF'));

export function formatBytes(bytes: number) {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / 1024).toFixed(1)} MB`;
}
