import {useNavigation} from '@react-navigation/native';
import type {Course} from '@town-guide/core/schemas/course';
import {textIn} from '@town-guide/core/text/language';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackgroundOffer} from '../../parts/BackgroundOffer';
import {
  useAppDispatch,
  useAppSelector,
  useLanguage,
  useServices,
} from '../../state/hooks';
import {
  selectCanOfferBackground,
  selectLocationTrouble,
} from '../../state/sensors/availability';
import {askPermission} from '../../state/sensors/permissions';
import {startWalk} from '../../state/walk/actions';
import {selectCurrentWalk} from '../../state/walk/selectors';
import {Button} from '../../ui/Button';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {showToast} from '../../ui/Toasts';

type Props = {course: Course; simulated?: boolean};

/** Asks before ending another walk, then offers background location, then opens the walk. */
export function StartButton({course, simulated = false}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const language = useLanguage();
  const {reportError} = useServices();
  const underWay = useAppSelector(
    state => selectCurrentWalk(state)?.guide.course,
  );
  const offersBackground = useAppSelector(selectCanOfferBackground);
  const mayAskLocation = useAppSelector(selectLocationTrouble) === 'askable';
  const [step, setStep] = useState<'confirm' | 'saving' | 'offer' | null>(null);

  function open(tookBackground = false) {
    setStep(null);
    navigation.navigate('Walk', undefined, {pop: true});
    // With the screen off, leaving the route can only be told by a notification.
    if (tookBackground || (mayAskLocation && !simulated)) {
      dispatch(
        askPermission(tookBackground ? 'notifications' : 'location'),
      ).catch(reportError);
    }
  }

  async function start() {
    setStep('saving');
    if (!(await dispatch(startWalk(course, {simulated})))) {
      setStep(null);
      showToast(t('courses.startFailed'), 'error');
    } else if (offersBackground && !simulated) {
      setStep('offer');
    } else {
      open();
    }
  }

  const onPress = () => (underWay ? setStep('confirm') : start());
  const isThisWalk = underWay?.id === course.id && step === null;
  return (
    <>
      {simulated ? (
        <Button
          look="plain"
          icon="play-forward-outline"
          label={t('courses.simulate')}
          busy={step === 'saving'}
          onPress={onPress}
        />
      ) : (
        !isThisWalk && (
          <Button
            icon="walk"
            label={t('courses.startWalk')}
            busy={step === 'saving'}
            onPress={onPress}
          />
        )
      )}
      {step === 'confirm' && underWay && (
        <ConfirmSheet
          title={t('courses.switchTitle')}
          message={t('courses.switchMessage', {
            name: textIn(language, underWay, 'name'),
          })}
          confirmLabel={t('courses.switchConfirm')}
          onConfirm={start}
          onCancel={() => setStep(null)}
        />
      )}
      {step === 'offer' && <BackgroundOffer onClose={open} />}
    </>
  );
}
