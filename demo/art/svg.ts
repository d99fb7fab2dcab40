export const WIDTH = 1200;
export const HEIGHT = 800;

export const rect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const oval = (
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  oval(x, y, radius, radius, fill);

export const shape = (path: string, fill: string) =>
  `<path d="${path}" fill="${fill}"/>`;

export const stroke = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** Motifs are drawn standing on the origin, and put in place with this. */
export const at = (x: number, y: number, scale: number, ...parts: string[]) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;

export const turned = (degrees: number, ...parts: string[]) =>
  `<g transform="rotate(${degrees})">${parts.join('')}</g>`;

export const flipped = (part: string) =>
  `<g transform="scale(-1 1)">${part}</g>`;

export const mirrored = (part: string) => part + flipped(part);

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({length: count}, (_, index) => draw(index)).join('');

/** A number from 0 to 1 that looks random and is the same on every load. */
export function chance(index: number, seed = 0) {
  const wave = Math.sin(index * 127.1 + seed * 311.7 + 1) * 43_758.5453;
  return wave - Math.floor(wave);
}

/** Two #rrggbb colours blended; `share` is that of the second. */
export function mix(first: string, second: string, share: number) {
  const channel = (start: number) => {
    const read = (color: string) => parseInt(color.slice(start, start + 2), 16);
    return Math.round(read(first) * (1 - share) + read(second) * share)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${channel(1)}${channel(3)}${channel(5)}`;
}

export const shade = (color: string, share = 0.18) =>
  mix(color, '#1b2140', share);
export const tint = (color: string, share = 0.25) =>
  mix(color, '#fffaf0', share);

/** A shape whose colour runs from top to bottom, as a woodblock printer wipes it. */
export function graded(path: string, top: string, bottom: string) {
  const id = `g${top}${bottom}`.replaceAll('#', '');
  return (
    `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>` +
    shape(path, `url(#${id})`)
  );
}

export function glow(x: number, y: number, radius: number, color: string) {
  const id = `glow${color.slice(1)}`;
  return (
    `<radialGradient id="${id}"><stop stop-color="${color}" stop-opacity=".6"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>` +
    disc(x, y, radius, `url(#${id})`)
  );
}

/** Pictures hold no lettering, since a server may have no fonts. */
export const picture = (...layers: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${layers.join('')}</svg>`;
