import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {deleteMyData} from '../../state/profile/deleteMyData';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {LinkRow} from '../../ui/Row';
import {showToast} from '../../ui/Toasts';

export function DeleteDataRow({onDeleted}: {onDeleted: () => void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(state => state.app.online);
  const [asking, setAsking] = useState(false);
  async function confirm() {
    setAsking(false);
    const deleting = dispatch(deleteMyData());
    onDeleted();
    if (await deleting) {
      showToast(t(online ? 'settings.deleted' : 'settings.deletedOffline'));
    } else {
      showToast(t('settings.notDeleted'), 'error');
    }
  }
  return (
    <>
      <LinkRow
        destructive
        icon="trash-outline"
        label={t('settings.deleteData')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('settings.deleteQuestion')}
          message={t('settings.deleteMessage')}
          confirmLabel={t('settings.deleteConfirm')}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
