import {stampInks} from '../../styles/tokens';

/** Stamps are drawn in a square of this size, round its centre. */
export const CANVAS = 120;

function polar(radius: number, turn: number) {
  const angle = 2 * Math.PI * turn;
  const [x, y] = [radius * Math.sin(angle), -radius * Math.cos(angle)];
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** A closed border of equal lobes. A large `lobeRadius` makes the sides straight. */
function border(lobes: number, radius: number, lobeRadius: number) {
  const corners = Array.from({length: lobes + 1}, (_, corner) =>
    polar(radius, (corner + 0.5) / lobes),
  );
  return `M${corners.join(`A${lobeRadius} ${lobeRadius} 0 0 1 `)}z`;
}

const borders = [
  border(4, 56, 56),
  border(8, 58, 900),
  border(16, 53, 12.5),
  border(8, 52.5, 25),
  border(28, 55, 8),
];

/** A stream of numbers in [0, 1) that depends on the text alone. */
function numbersFrom(text: string) {
  const MODULUS = 2_147_483_647;
  let state = Array.from(text).reduce(
    (sum, letter) => (sum * 131 + letter.charCodeAt(0)) % MODULUS,
    7,
  );
  return () => (state = (state * 48_271 + 1) % MODULUS) / MODULUS;
}

/** A spot's stamp looks the same on every phone and in every rally. */
export function stampDesign(spotId: string) {
  const next = numbersFrom(spotId);
  const oneOf = <Item>(items: readonly Item[]) =>
    items[Math.floor(next() * items.length)];
  // Flecks of bare paper, as a rubber stamp leaves.
  const flecks = Array.from({length: 70}, () => {
    const at = polar(58 * Math.sqrt(next()), next());
    return `M${at}l${(next() * 1.6).toFixed(1)} ${(next() - 0.5).toFixed(1)}`;
  });
  return {
    ink: oneOf(stampInks),
    border: oneOf(borders),
    tilt: Math.round(24 * next() - 12),
    flecks: flecks.join(''),
  };
}

const isWide = (letter: string) => letter.charCodeAt(0) > 0x2e7f;

function widthOf(letter: string) {
  if (isWide(letter)) {
    return 1.08;
  }
  if (/[MW]/.test(letter)) {
    return 0.95;
  }
  return /[ I.'’-]/.test(letter) ? 0.42 : 0.74;
}

const LARGEST_TYPE = 11.5;
const SMALLEST_TYPE = 7.5;

/** Spreads text evenly round an arc of at most `degrees`, and cuts what cannot fit. */
export function setOnArc(text: string, radius: number, degrees: number) {
  const room = (radius * degrees * Math.PI) / 180;
  const measure = (some: string[]) =>
    some.reduce((sum, letter) => sum + widthOf(letter), 0);
  let letters = Array.from(text.toUpperCase()).slice(0, 60);
  while (measure(letters) * SMALLEST_TYPE > room) {
    letters = [...letters.slice(0, -2), '…'];
  }
  const width = measure(letters);
  const fontSize = Math.min(LARGEST_TYPE, room / width);
  return letters.map((letter, index) => {
    const middle = measure(letters.slice(0, index)) + widthOf(letter) / 2;
    const along = (middle - width / 2) * fontSize;
    return {letter, fontSize, angle: (along / radius / Math.PI) * 180};
  });
}
