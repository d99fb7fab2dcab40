import Encoding from 'encoding-japanese';

/** UTF-8, UTF-16, Shift_JIS or EUC-JP, without the byte-order mark. */
export const decodeText = (bytes: Uint8Array) =>
  Encoding.convert(bytes, {to: 'UNICODE', type: 'string'}).replace(
    /^\uFEFF/,
    '',
  );
