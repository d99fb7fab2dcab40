import {isWholePdf, pdfFileName} from '@town-guide/core/pamphlets/pdfFile';
import type {Pamphlet} from '@town-guide/core/schemas/pamphlet';
import {absoluteUrl} from '../../config/settings';
import {appStarted} from '../app';
import {selectItem} from '../content/selectors';
import type {RootState} from '../slices';
import type {Effect} from '../store';
import {
  pamphletRemoved,
  pamphletSaved,
  pdfChanged,
  pdfForgotten,
  pdfsListed,
  type PdfFile,
} from './slices';

type Step =
  | {do: 'download' | 'adopt'; name: string; pamphlet: Pamphlet}
  | {do: 'unsave'; id: string}
  | {do: 'discard'; name: string};

/** The device holds the PDFs of the saved and the open pamphlets, and no others. */
function nextStep(state: RootState): Step | null {
  const {savedPamphlets: saved, pdfs, app} = state;
  const {files} = pdfs;
  if (!files || !state.content) {
    return null;
  }
  const needed = new Set(Object.values(saved));
  for (const id of [...pdfs.openIds, ...Object.keys(saved)]) {
    const pamphlet = selectItem(state, 'pamphlets', id);
    const isWanted = saved[id] !== undefined;
    if (pamphlet) {
      const name = pdfFileName(pamphlet);
      needed.add(name);
      if (!files[name] && app.online) {
        return {do: 'download', name, pamphlet};
      }
      if (isWanted && saved[id] !== name && files[name]?.status === 'whole') {
        return {do: 'adopt', name, pamphlet};
      }
    } else if (isWanted) {
      return {do: 'unsave', id};
    }
  }
  // A list of saved pamphlets that could not be opened says nothing about the files.
  const name = Object.keys(files).find(held => !needed.has(held));
  return name && app.storageTrouble !== 'locked' ? {do: 'discard', name} : null;
}

export const keepPdfs: Effect = (listen, {dispatch, getState}, {pdfFiles}) => {
  const downloads = new Map<string, AbortController>();

  async function download(name: string, {pdfUrl, sizeBytes}: Pamphlet) {
    const control = new AbortController();
    const {signal} = control;
    let settled = false;
    const report = (file: PdfFile) =>
      void (signal.aborted || settled || dispatch(pdfChanged({name, file})));
    downloads.set(name, control);
    report({status: 'downloading', bytes: 0});
    try {
      await pdfFiles.download({
        url: absoluteUrl(pdfUrl),
        name,
        signal,
        onProgress: bytes => report({status: 'downloading', bytes}),
        isWhole: ends => isWholePdf(ends, sizeBytes),
      });
      report({status: 'whole'});
    } catch {
      report({status: 'failed'});
    }
    // Progress events can trail the end.
    settled = true;
  }

  // Each step changes the state at once, which brings on the next.
  function take(step: Step) {
    switch (step.do) {
      case 'download':
        return download(step.name, step.pamphlet);
      case 'adopt':
        return dispatch(pamphletSaved({id: step.pamphlet.id, name: step.name}));
      case 'unsave':
        return dispatch(pamphletRemoved(step.id));
      case 'discard':
        downloads.get(step.name)?.abort();
        dispatch(pdfForgotten(step.name));
        return pdfFiles.remove(step.name);
    }
  }

  listen({
    actionCreator: appStarted,
    effect: async () => void dispatch(pdfsListed(await pdfFiles.list())),
  });
  listen({
    predicate: (_, state, before) =>
      state.pdfs !== before.pdfs ||
      state.savedPamphlets !== before.savedPamphlets ||
      state.content !== before.content ||
      state.app.online !== before.app.online,
    async effect() {
      const step = nextStep(getState());
      if (step) {
        await take(step);
      }
    },
  });
  return () => downloads.forEach(control => control.abort());
};
