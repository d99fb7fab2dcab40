import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../state/hooks';
import {turnOn} from '../state/sensors/permissions';
import {AppText} from '../ui/AppText';
import {Banner} from '../ui/Banner';
import {ConfirmSheet} from '../ui/ConfirmSheet';

export function BatteryWarning() {
  const {t} = useTranslation();
  return <Banner icon="battery-half-outline" message={t('sensors.battery')} />;
}

type Props = {onClose: (accepted: boolean) => void};

/** The way to switch background location on, so that the battery warning always comes first. */
export function BackgroundOffer({onClose}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  function accept() {
    setBusy(true);
    void dispatch(turnOn('background')).finally(() => onClose(true));
  }
  return (
    <ConfirmSheet
      title={t('sensors.names.background')}
      message={t('sensors.uses.background')}
      confirmLabel={t('sensors.turnOn')}
      cancelLabel={t('sensors.notNow')}
      busy={busy}
      onConfirm={accept}
      onCancel={() => onClose(false)}>
      <BatteryWarning />
      <AppText variant="detail">{t('sensors.backgroundWhen')}</AppText>
      <AppText variant="detail">{t('sensors.backgroundHow')}</AppText>
    </ConfirmSheet>
  );
}
