const NUMBER = String.raw`\d+(?:[.,]\d+)?(?:e[+-]?\d+)?`;
const DEGREES = new RegExp(
  String.raw`^(?:[北南]緯|[東西]経|[nsew])? ?([+-]?${NUMBER}) ?` +
    String.raw`(?:[°度] ?(?:(${NUMBER}) ?['′’分] ?(?:(${NUMBER}) ?(?:["”秒]|['′]{2})?)?)?)? ?[nsew]?$`,
);

const fold = (cell: string) =>
  cell
    .slice(0, 100)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/−/g, '-')
    .replace(/^'|^="|(?<=^=".*)"$/g, '')
    .trim();

/** Decimal degrees with a point or a comma, or degrees, minutes and seconds. NaN for anything else. */
export function readDegrees(written: string) {
  const text = fold(written);
  const [degrees = NaN, minutes = 0, seconds = 0] =
    DEGREES.exec(text)
      ?.slice(1)
      .map(part => Number(part?.replace(',', '.') ?? 0)) ?? [];
  const sign = /^[-南西sw]|[sw]$/.test(text) ? -1 : 1;
  return minutes < 60 && seconds < 60
    ? sign * (Math.abs(degrees) + minutes / 60 + seconds / 3600)
    : NaN;
}

/** From the surest separator: "34,86 138,32" has decimal commas. */
const SEPARATORS = [
  /[;/|、\n]/,
  /, /,
  /(?<=[ns]) ?(?=\d)| (?=東経|西経|[ew])/,
  / /,
  /,/,
];

/** The latitude and longitude of "34.86, 138.32", "POINT(138.32 34.86)" or a map link's "@34.86,138.32". */
export function splitPosition(written: string): [string, string] | null {
  const inLink = /^https?:.*?[@=](-?\d+\.\d+,-?\d+\.\d+)/.exec(written)?.[1];
  const text = fold(inLink ?? written);
  const bare = text
    .replace(/point|[()[\]]|(?:lat|lng|lon|緯度|経度) ?[:=]?/g, '')
    .trim();
  const pair = SEPARATORS.map(separator =>
    bare.split(separator).map(part => part.trim()),
  ).find(parts => parts.length === 2 && parts.every(part => /\d/.test(part)));
  // Without a fraction, "34,86" is one number with a decimal comma.
  if (!pair || /^\d+,\d+$/.test(bare.replace(/^0,0$/, ''))) {
    return null;
  }
  const [first = '', second = ''] = pair;
  return text.startsWith('point') ? [second, first] : [first, second];
}
