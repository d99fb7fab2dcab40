import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {warnBeforeClosing} from '../../../services/device/warnBeforeClosing';
import {useAsk} from '../shared/Questions';

/** Asks before unsaved work is left behind. Call what it returns to leave without the question. */
export function useLeaveGuard(unsaved: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();
  const released = useRef(false);

  useEffect(() => (unsaved ? warnBeforeClosing() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({data}) => {
    const leaves =
      released.current ||
      (await ask({
        title: t('editorForm.leave.title'),
        message: t('editorForm.leave.message'),
        confirmLabel: t('editorForm.leave.discard'),
        cancelLabel: t('editorForm.leave.stay'),
        destructive: true,
      }));
    if (leaves) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    released.current = true;
  };
}
