import type {StoredMedia} from '@town-guide/core/schemas/editorApi';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {failureOf, type Failure} from '../../../services/api/editorSession';
import {pickFiles} from '../../../services/pickers/pickFiles';
import type {PickedFile} from '../../../services/pickers/types';
import {useFormTools} from '../form/tools';
import {useDesk} from '../session/desk';
import {useTask} from '../shared/useTask';

export type Upload = {
  key: number;
  file: PickedFile;
  stop: AbortController;
  share: number;
  failure?: Failure;
};

/** Sends picked files one after another, so they keep their order. A failed one waits to be retried or given up. */
export function useUploads(
  type: StoredMedia['type'],
  onStored: (media: StoredMedia) => void,
) {
  const {t} = useTranslation();
  const desk = useDesk();
  const {holdForUpload} = useFormTools();
  const picking = useTask();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const queue = useRef({last: Promise.resolve(), keys: 0});

  const unfinished = uploads.length > 0;
  useEffect(
    () => (unfinished ? holdForUpload() : undefined),
    [holdForUpload, unfinished],
  );

  const update = (key: number, change: Partial<Upload>) =>
    setUploads(all =>
      all.map(one => (one.key === key ? {...one, ...change} : one)),
    );
  const drop = (key: number) =>
    setUploads(all => all.filter(one => one.key !== key));

  function send({key, file, stop: {signal}}: Upload) {
    update(key, {share: 0, failure: undefined});
    queue.current.last = queue.current.last.then(async () => {
      try {
        onStored(
          await desk.upload.media(type, file, {
            signal,
            onProgress: share => update(key, {share}),
          }),
        );
        drop(key);
      } catch (error) {
        update(key, {failure: failureOf(error)});
      }
    });
  }

  const pick = (most: number) =>
    picking.run(async () => {
      const files = await pickFiles(type, most);
      if (files.length > most) {
        throw new Error(t('editorForm.pictures.tooMany', {most}));
      }
      const added = files.map(file => ({
        key: queue.current.keys++,
        file,
        stop: new AbortController(),
        share: 0,
      }));
      setUploads(all => [...all, ...added]);
      added.forEach(send);
    });

  function giveUp({key, stop}: Upload) {
    stop.abort();
    drop(key);
  }

  return {uploads, pick, retry: send, giveUp, failure: picking.failure};
}
