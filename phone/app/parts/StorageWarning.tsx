import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../state/hooks';
import {Banner} from '../ui/Banner';

export function StorageWarning() {
  const {t} = useTranslation();
  const trouble = useAppSelector(state => state.app.storageTrouble);
  return (
    trouble && (
      <Banner
        tone="danger"
        icon="warning-outline"
        message={t(
          trouble === 'full' ? 'common.storageFull' : 'common.storageLocked',
        )}
      />
    )
  );
}
