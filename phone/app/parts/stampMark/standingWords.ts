import {formatDistance} from '@town-guide/core/geo/distance';
import type {Standing} from '@town-guide/core/stamps/standing';
import type {TFunction} from 'i18next';

export function standingWords(standing: Standing, t: TFunction) {
  switch (standing.kind) {
    case 'searching':
      return t('rally.searching');
    case 'away':
      return t('rally.toGo', {distance: formatDistance(standing.meters)});
    case 'staying':
      return t('rally.stay', {seconds: standing.secondsLeft});
    case 'weak':
      return standing.accuracy === null
        ? t('rally.noAccuracy')
        : t('rally.weak', {meters: standing.accuracy});
  }
}
