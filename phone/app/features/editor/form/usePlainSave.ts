import {useTranslation} from 'react-i18next';
import {showToast} from '../../../ui/Toasts';
import {useDesk} from '../session/desk';

/** The one button of a form that replaces what is stored at `url`. */
export function usePlainSave(url: string) {
  const {t} = useTranslation();
  const desk = useDesk();
  async function send({input}: {input: object}) {
    await desk.call({method: 'PUT', url, data: input});
    desk.changed('town');
    showToast(t('editorForm.saved'));
    return true;
  }
  return () => [{label: t('editorForm.save'), send}];
}
