import {isStoredMedia, listSizeOf} from '@town-guide/core/media';
import type {Content} from '@town-guide/core/schemas/content';
import type {Listen} from '../store';

/** At about 25 KB each, some 15 MB. Pictures on other sites have no known size, and are left out. */
const MOST_PICTURES = 600;

export function listPictures({courses, pamphlets, spots}: Content) {
  const urls = [
    ...courses.map(course => course.imageUrl),
    ...pamphlets.map(pamphlet => pamphlet.coverUrl),
    ...spots.map(spot => spot.imageUrls[0]),
  ].filter((url): url is string => Boolean(url && isStoredMedia(url)));
  return [...new Set(urls)].slice(0, MOST_PICTURES).map(listSizeOf);
}

export function fetchPicturesAhead(listen: Listen) {
  listen({
    predicate: (_, {app, content}, before) =>
      app.wifi && (!before.app.wifi || content !== before.content),
    async effect(_, {cancelActiveListeners, getState, signal, extra}) {
      cancelActiveListeners();
      const {content} = getState();
      if (content) {
        await extra.pictures.keep(
          listPictures(content.bundle),
          () => !signal.aborted && getState().app.wifi,
        );
      }
    },
  });
}
