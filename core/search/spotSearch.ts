import type {Spot} from '../schemas/spot';
import {
  forEachMatch,
  joinTexts,
  latinRunsOf,
  type JoinedText,
} from './joinedText';
import {
  forgivingPatterns,
  wordPatterns,
  wordsOf,
  type WordPatterns,
} from './wordPatterns';

export type SpotIndex = {
  spots: readonly Spot[];
  names: JoinedText;
  descriptions: JoinedText;
  latinDescriptions: JoinedText;
};

const namesOf = (spot: Spot) =>
  `${spot.name}\n${spot.reading ?? ''}\n${spot.en?.name ?? ''}`;

function descriptionOf({summary, body, address, en}: Spot) {
  const own = `${summary}\n${body}\n${address}`;
  return en
    ? `${own}\n${en.summary ?? ''}\n${en.body ?? ''}\n${en.address ?? ''}`
    : own;
}

export function indexSpots(spots: readonly Spot[]): SpotIndex {
  const descriptions = joinTexts(spots.map(descriptionOf));
  return {
    spots,
    names: joinTexts(spots.map(namesOf)),
    descriptions,
    latinDescriptions: latinRunsOf(descriptions),
  };
}

/**
 * The spots that hold every word of the query, in ranks: first those with all
 * the words in their name, last those with all of them only in the description.
 */
export function searchSpots(index: SpotIndex, query: string): Spot[][] {
  const {spots, names, descriptions, latinDescriptions} = index;
  const words = wordsOf(query);
  if (words.length === 0) {
    return [[...spots]];
  }
  const ranks = Array.from({length: words.length + 1}, (): Spot[] => []);
  const wordsFound = new Uint8Array(spots.length);
  const rankOf = new Uint8Array(spots.length);

  /** Counts word number `nth` for spots that hold all before it. False when no spot at all has it. */
  function find(patterns: WordPatterns | null, nth: number) {
    const isLast = nth === words.length - 1;
    let foundAny = false;
    const count = (demotion: number) => (position: number) => {
      foundAny = true;
      const spot = spots[position];
      if (spot && wordsFound[position] === nth) {
        const rank = (rankOf[position] ?? 0) + demotion;
        wordsFound[position] = nth + 1;
        rankOf[position] = rank;
        if (isLast) {
          ranks[rank]?.push(spot);
        }
      }
    };
    patterns?.inName.forEach(own => forEachMatch(names, own, count(0)));
    patterns?.inDescription.forEach(own =>
      forEachMatch(descriptions, own, count(1)),
    );
    patterns?.inLatinDescription.forEach(own =>
      forEachMatch(latinDescriptions, own, count(1)),
    );
    return foundAny;
  }

  words.forEach((word, nth) => {
    if (!find(wordPatterns(word), nth)) {
      find(forgivingPatterns(word), nth);
    }
  });
  return ranks;
}
