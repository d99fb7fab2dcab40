import {listSizeOf} from '@town-guide/core/media';
import {editContent} from '../server/content/edit';
import {listItems, readTown} from '../server/content/read';
import {writeMedia} from '../server/media/files';
import type {TownData} from '../server/townData';
import {INDIGO, INK, PAPER} from './art/palettes';
import {history} from './spots/history';
import type {Bilingual} from './spots/sampleSpot';
import {sightseeing} from './spots/sightseeing';
import {motto, sampleNote, townName} from './town';

const STYLE = `
  body {margin: 0 auto; max-width: 60rem; background: ${PAPER}; color: ${INK}; font: 1rem/1.6 system-ui, sans-serif}
  img {display: block; width: 100%; aspect-ratio: 3/2}
  h1, h2, p {margin: .3rem 1.2rem}
  h1 {margin-top: 1.2rem; color: ${INDIGO}; font-size: 2rem; line-height: 1.3}
  h2 {margin: .5rem 0 0; font-size: .95rem; line-height: 1.4}
  [lang=en] {display: block; font: italic max(.7em, .85rem)/1.4 Georgia, serif}
  main {display: grid; grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr)); gap: 1.2rem; margin: 1.6rem 1.2rem}
  footer {padding-bottom: 2rem; font-size: .85rem}`;

const both = ([ja, en]: Bilingual) => `${ja}<span lang="en">${en}</span>`;

/** The text is the sample's own and never an editor's, so it needs no escaping. */
function page(pictureOf: (id: string) => string) {
  const cards = Object.entries({...sightseeing, ...history}).map(
    ([id, {name}]) =>
      `<section><img src="${listSizeOf(pictureOf(id))}" alt=""><h2>${both(name)}</h2></section>`,
  );
  return `<!doctype html>
<html lang="ja"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${townName.join(' ')}</title><style>${STYLE}</style>
<header><img src="${pictureOf('lanterns')}" alt=""><h1>${both(townName)}</h1><p>${both(motto)}</p></header>
<main>${cards.join('')}</main>
<footer><p>${both(sampleNote)}</p></footer></html>`;
}

/** Gives the sample town a tourist website on this very server, under whatever name that is reached. */
export async function openSampleWebsite({db, mediaFolder}: TownData) {
  const spots = await listItems(db.read, 'spots');
  const html = page(
    id => spots.find(spot => spot.id === id)?.imageUrls[0] ?? '',
  );
  const path = await writeMedia(mediaFolder, 'website.html', Buffer.from(html));
  await editContent(db, async edit =>
    edit.setTown({
      ...(await readTown(edit.queries)),
      websiteUrl: path,
    }),
  );
}
