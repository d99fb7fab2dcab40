const SEPARATOR = '\0';

const BLOCK_LENGTH = 128;

/**
 * Many texts as one string. The engine's native code then normalises and scans
 * them in one call each, far sooner than a phone's interpreter could loop.
 */
export type JoinedText = {
  text: string;
  /** Where each text ends, past its separator. */
  ends: number[];
  /** Which text each block starts in. */
  firstInBlock: Uint32Array;
};

export function joinTexts(texts: string[]): JoinedText {
  const joined = withPositions(texts.join(SEPARATOR).normalize('NFKC'));
  const holdsSeparator = joined.ends.length > Math.max(1, texts.length);
  return holdsSeparator
    ? joinTexts(texts.map(own => own.replaceAll(SEPARATOR, ' ')))
    : joined;
}

/** The same texts with only their runs of Latin letters, a small part of a Japanese town's. */
export const latinRunsOf = ({text}: JoinedText) =>
  withPositions(text.replace(/[^\0-ɏ’]+/g, '\n'));

function withPositions(text: string): JoinedText {
  const firstInBlock = new Uint32Array(
    Math.floor(text.length / BLOCK_LENGTH) + 1,
  );
  let end = 0;
  let block = 0;
  const ends = text.split(SEPARATOR).map((piece, position) => {
    end += piece.length + 1;
    while (block * BLOCK_LENGTH < end) {
      firstInBlock[block++] = position;
    }
    return end;
  });
  return {text, ends, firstInBlock};
}

/** Calls back once with the position of each text that a global pattern matches. */
export function forEachMatch(
  {text, ends, firstInBlock}: JoinedText,
  pattern: RegExp,
  found: (position: number) => void,
) {
  pattern.lastIndex = 0;
  while (pattern.test(text)) {
    const matchEnd = pattern.lastIndex;
    let position =
      firstInBlock[(matchEnd - (matchEnd % BLOCK_LENGTH)) / BLOCK_LENGTH] ?? 0;
    let end;
    while ((end = ends[position] ?? text.length + 1) <= matchEnd) {
      position++;
    }
    found(position);
    pattern.lastIndex = end;
  }
}
