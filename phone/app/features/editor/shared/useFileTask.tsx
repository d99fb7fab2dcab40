import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Watch} from '../../../services/api/editorUploads';
import {pickFiles} from '../../../services/pickers/pickFiles';
import type {PickedFile} from '../../../services/pickers/types';
import {FailureBanner} from './FailureBanner';
import {Progress} from './Progress';
import {useTask} from './useTask';

type Work = (file: PickedFile, watch: Watch) => Promise<unknown>;

/** Sends a data file to be read. `status` shows its progress, or its failure with a retry. */
export function useFileTask() {
  const {t} = useTranslation();
  const task = useTask();
  const [last, setLast] = useState<{file: PickedFile; work: Work} | null>(null);
  const [share, setShare] = useState(0);

  function send(file: PickedFile, work: Work) {
    setLast({file, work});
    setShare(0);
    return work(file, {onProgress: setShare});
  }
  const resend = (file: PickedFile, work: Work) =>
    task.run(() => send(file, work));
  const pickAndSend = (work: Work) =>
    task.run(async () => {
      setLast(null);
      const [file] = await pickFiles('data', 1);
      return file && send(file, work);
    });

  const retry = last
    ? {label: t('common.retry'), onPress: () => resend(last.file, last.work)}
    : undefined;
  const sending = task.busy && last !== null;
  const status = sending ? (
    <Progress label={last.file.name} share={share} />
  ) : (
    <FailureBanner failure={task.failure} action={retry} />
  );
  return {pickAndSend, resend, sending, status};
}
