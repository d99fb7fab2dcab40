/** A check answers with what is wrong, a line each. */
export type Problems = string[];

export const unless = (holds: unknown, problem: string): Problems =>
  holds ? [] : [problem];

export const exactly = (what: string, found: string[], wanted: string[]) => [
  ...wanted
    .filter(name => !found.includes(name))
    .map(name => `${what}: ${name} is missing`),
  ...[...new Set(found)]
    .filter(name => !wanted.includes(name))
    .map(name => `${what}: ${name} is surplus`),
];

export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, name = '']) => name);
