import type {Point} from '@town-guide/core/geo/distance';
import {directionsUrl} from '@town-guide/core/places/directions';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../state/hooks';
import {showToast} from '../../ui/Toasts';

/** Opens other apps, and tells the user when that fails. */
export function useHandoff() {
  const {t} = useTranslation();
  const {handoff} = useServices();
  const reported = (opening: Promise<unknown>) =>
    opening.catch(() => showToast(t('handoff.noApp'), 'error'));
  return {
    reported,
    openLink: (url: string) => reported(handoff.open(url)),
    directions: (to: Point) =>
      reported(handoff.open(directionsUrl(handoff.mapApp, to))),
    copy: (text: string) =>
      handoff.copy(text).then(
        () => showToast(t('handoff.copied')),
        () => showToast(t('handoff.copyFailed'), 'error'),
      ),
  };
}
