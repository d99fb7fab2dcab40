import {createSelector} from '@reduxjs/toolkit';
import {pdfFileName} from '@town-guide/core/pamphlets/pdfFile';
import type {Pamphlet} from '@town-guide/core/schemas/pamphlet';
import type {RootState} from '../slices';

export const selectPamphletCopy = createSelector(
  [
    (_: RootState, pamphlet: Pamphlet) => pamphlet,
    (state: RootState, {id}: Pamphlet) => state.savedPamphlets[id],
    (state: RootState) => state.pdfs.files,
  ],
  (pamphlet, savedName, files) => {
    const name = pdfFileName(pamphlet);
    const file = files?.[name];
    const wholeSaved =
      savedName && files?.[savedName]?.status === 'whole' ? savedName : null;
    return {
      /** The present edition's file. */
      name,
      file,
      isWanted: savedName !== undefined,
      isSaved: wholeSaved !== null,
      /** An earlier edition serves until the present one is whole. */
      readableName: file?.status === 'whole' ? name : wholeSaved,
    };
  },
);
export type PamphletCopy = ReturnType<typeof selectPamphletCopy>;
