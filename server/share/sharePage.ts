import {isStoredMedia} from '@town-guide/core/media';
import {shareableSpot} from '@town-guide/core/places/share';
import type {Spot} from '@town-guide/core/schemas/spot';
import type {Town} from '@town-guide/core/schemas/town';
import {textIn, type Language} from '@town-guide/core/text/language';
import {markup, type Html} from './html';

const DESCRIPTION_LENGTH = 200;

const words = {
  en: {
    call: 'Call',
    open: 'Open in the guide',
    address: 'Address',
    hours: 'Hours',
    gone: 'This information is no longer available',
  },
  ja: {
    call: '電話する',
    open: 'ガイドで開く',
    address: '住所',
    hours: '営業時間',
    gone: 'この情報は現在公開されていません',
  },
};

const style = markup`
body{margin:0 auto;max-width:32rem;padding:1rem;font:1rem/1.6 system-ui,sans-serif;color:#1c1c1e;background:#fff;overflow-wrap:anywhere}
img{width:100%;aspect-ratio:3/2;object-fit:cover;border-radius:1rem}
h1{margin:.25rem 0;font-size:1.5rem;line-height:1.3}
p,dd{margin:.25rem 0 .75rem;white-space:pre-line}
dt,.town{margin:0;font-size:.875rem;color:#5c5c61}
a{display:block;margin-top:.75rem;padding:.75rem;border:1px solid #1c1c1e;border-radius:.75rem;font-weight:600;text-align:center;text-decoration:none;color:inherit}
a:first-of-type{background:#1c1c1e;color:#fff}
a:active{opacity:.7}`;

const page = (language: Language, title: string, body: Html, head?: Html) =>
  markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${title}</title>
${head}
<style>${style}</style>
</head>
<body><main>${body}</main></body>
</html>`.markup;

const graphTag = (property: string, content: string | undefined) =>
  content && markup`<meta property="og:${property}" content="${content}">`;

const fact = (label: string, text: string | null) =>
  text && markup`<dl><dt>${label}</dt><dd>${text}</dd></dl>`;

/** What a friend without the app sees, and what LINE, X and Facebook make their cards from. */
export function sharePage(
  spot: Spot,
  town: Town,
  language: Language,
  serverUrl: string,
) {
  const say = words[language];
  const {title, summary, link} = shareableSpot(
    {...spot, webUrl: null},
    language,
    serverUrl,
  );
  const description = [...summary].slice(0, DESCRIPTION_LENGTH).join('');
  const townName = textIn(language, town, 'name');
  const [picture] = spot.imageUrls;
  const pictureUrl =
    picture && (isStoredMedia(picture) ? serverUrl + picture : picture);
  const head = markup`<meta name="description" content="${description}">
<meta name="twitter:card" content="${picture ? 'summary_large_image' : 'summary'}">
${graphTag('type', 'website')}${graphTag('title', title)}${graphTag('description', description)}
${graphTag('url', link)}${graphTag('site_name', townName)}${graphTag('image', pictureUrl)}`;
  const body = markup`${picture && markup`<img src="${picture}" alt="">`}
<p class="town">${townName}</p>
<h1>${title}</h1>
<p>${summary}</p>
${fact(say.address, textIn(language, spot, 'address'))}
${fact(say.hours, textIn(language, spot, 'hours'))}
${spot.phone && markup`<a href="tel:${spot.phone}">${say.call} ${spot.phone}</a>`}
<a href="/app/spots/${encodeURIComponent(spot.id)}">${say.open}</a>`;
  return page(language, title, body, head);
}

export function gonePage(language: Language) {
  const {gone, open} = words[language];
  return page(
    language,
    gone,
    markup`<h1>${gone}</h1><a href="/app/">${open}</a>`,
  );
}
