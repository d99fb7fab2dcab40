import type {Spot} from '../schemas/spot';
import {textIn, type Language} from '../text/language';

/** Something to pass on to a friend. `link` is absolute. */
export type Shareable = {title: string; summary: string; link: string};

export const socialApps = ['line', 'twitter', 'facebook'] as const;
export type SocialApp = (typeof socialApps)[number];

/** X allows 280, and counts any link as 23 after a space. The other apps allow more. */
const TEXT_BUDGET = 280 - 24;
const SUMMARY_BUDGET = 160;
const ELLIPSIS = '…';

/** X counts Japanese characters and emoji twice. */
const weightOf = (letter: string) => (letter < '\u1100' ? 1 : 2);
export const postLength = (text: string) =>
  [...text].reduce((sum, letter) => sum + weightOf(letter), 0);

/** Half of a surrogate pair would make `encodeURIComponent` throw. */
const wellFormed = (text: string) =>
  [...text].filter(letter => !/^[\ud800-\udfff]$/.test(letter)).join('');

function cutToFit(text: string, budget: number) {
  const line = wellFormed(text).replace(/\s+/g, ' ').trim();
  if (postLength(line) <= budget) {
    return line;
  }
  let room = budget - postLength(ELLIPSIS);
  const kept = [...line].filter(letter => (room -= weightOf(letter)) >= 0);
  return kept.length ? kept.join('').trimEnd() + ELLIPSIS : '';
}

/** The title and as much of the summary as fits a post beside a link. */
export function shareText({title, summary}: Shareable) {
  const heading = cutToFit(title, TEXT_BUDGET);
  const room = Math.min(SUMMARY_BUDGET, TEXT_BUDGET - postLength(heading) - 1);
  return [heading, cutToFit(summary, room)].filter(Boolean).join('\n');
}

/** Chat apps end a link at the first space or Japanese character. */
export const shareLink = ({link}: Shareable) =>
  wellFormed(link).replace(/[^!-~]+/g, encodeURIComponent);

export const shareMessage = (item: Shareable) =>
  `${shareText(item)}\n${shareLink(item)}`;

/** Each app's own web address for sharing, which opens the app where it is installed. */
export function shareUrl(app: SocialApp, item: Shareable) {
  const link = encodeURIComponent(shareLink(item));
  switch (app) {
    case 'line':
      return `https://line.me/R/share?text=${encodeURIComponent(shareMessage(item))}`;
    case 'twitter':
      return `https://x.com/intent/tweet?text=${encodeURIComponent(shareText(item))}&url=${link}`;
    case 'facebook':
      return `https://www.facebook.com/sharer/sharer.php?u=${link}`;
  }
}

export function shareableSpot(
  spot: Spot,
  language: Language,
  serverUrl: string,
): Shareable {
  const title = textIn(language, spot, 'name');
  const summary = textIn(language, spot, 'summary');
  const body = textIn(language, spot, 'body');
  return {
    title,
    summary: summary || body,
    link: spot.webUrl ?? `${serverUrl}/spots/${encodeURIComponent(spot.id)}`,
  };
}
