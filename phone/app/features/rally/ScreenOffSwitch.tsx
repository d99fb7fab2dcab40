import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackgroundOffer} from '../../parts/BackgroundOffer';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {selectIsBackgroundRefused} from '../../state/sensors/availability';
import {sensorsChosen} from '../../state/sensors/choices';
import {askPermission} from '../../state/sensors/permissions';
import {selectSensorPlan} from '../../state/sensors/plan';
import {RowGroup, SwitchRow} from '../../ui/Row';

/** Says whether stamps arrive with the phone in a pocket, and switches that. */
export function ScreenOffSwitch() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [offering, setOffering] = useState(false);
  const grant = useAppSelector(state => state.permissions?.background);
  const rallyAlerts = useAppSelector(state => state.sensorChoices.rallyAlerts);
  const isRefused = useAppSelector(selectIsBackgroundRefused);
  const staysAwake = useAppSelector(state => selectSensorPlan(state).keepAlive);

  function detail() {
    if (staysAwake) {
      return t(rallyAlerts ? 'rally.screenOffYes' : 'rally.screenOffWalk');
    }
    if (grant === 'unsupported') {
      return t('rally.screenOffBrowser');
    }
    return t(isRefused ? 'sensors.backgroundDenied' : 'rally.screenOffNo');
  }
  function closeOffer(accepted: boolean) {
    setOffering(false);
    if (accepted) {
      dispatch(sensorsChosen({rallyAlerts: true}));
      void dispatch(askPermission('notifications'));
    }
  }
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="moon-outline"
          label={t('rally.screenOff')}
          detail={detail()}
          disabled={grant === 'unsupported'}
          value={staysAwake && rallyAlerts}
          onChange={on =>
            on
              ? setOffering(true)
              : dispatch(sensorsChosen({rallyAlerts: false}))
          }
        />
      </RowGroup>
      {offering && <BackgroundOffer onClose={closeOffer} />}
    </>
  );
}
