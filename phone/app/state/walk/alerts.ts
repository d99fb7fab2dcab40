import {formatDistance} from '@town-guide/core/geo/distance';
import {textIn} from '@town-guide/core/text/language';
import {compassPoint} from '@town-guide/core/walk/outlook';
import {FORGOTTEN_AFTER_MINUTES} from '@town-guide/core/walk/walk';
import {AccessibilityInfo} from 'react-native';
import {i18n} from '../../locales';
import {linkRequested} from '../app';
import {selectLanguage} from '../language';
import {notificationTapped, notify} from '../sensors/notifications';
import type {RootState} from '../slices';
import type {Effect} from '../store';
import {selectCurrentWalk, selectOutlook} from './selectors';
import {walkChanged} from './slices';

/** One id for all, so that the latest word about the walk replaces the stale one. */
const NOTIFICATION_ID = 'walk';

function newsOf(state: RootState, before: RootState) {
  const current = selectCurrentWalk(state);
  const earlier = before.walk;
  if (!current || !earlier) {
    return null;
  }
  const {status, track} = current.walk;
  const language = selectLanguage(state);
  if (status === 'forgotten' && earlier.status === 'walking') {
    return {
      title: i18n.t('walk.forgotten'),
      body: i18n.t('walk.forgottenHint', {minutes: FORGOTTEN_AFTER_MINUTES}),
    };
  }
  if (track.finished && !earlier.track.finished) {
    return {
      title: i18n.t('walk.arrived'),
      body: textIn(language, current.guide.course, 'name'),
    };
  }
  const way =
    track.straying.isOff &&
    !earlier.track.straying.isOff &&
    selectOutlook(state)?.aim?.way;
  if (way) {
    return {
      title: i18n.t('walk.offRoute'),
      body: i18n.t('walk.wayBackIs', {
        distance: formatDistance(way.meters),
        direction: i18n.t(`walk.compass.${compassPoint(way.bearing)}`),
      }),
    };
  }
  const stop =
    current.guide.stops[
      track.reached.slice(earlier.track.reached.length).at(-1) ?? -1
    ];
  return stop
    ? {
        title: i18n.t('courses.stop', {
          number: stop.index + 1,
          name: textIn(language, stop.spot, 'name'),
        }),
        body: textIn(language, stop.spot, 'summary'),
      }
    : null;
}

/** In front the screen says it, so a vibration is enough. In a pocket it takes a notification. */
export const alertWalker: Effect = (listen, {dispatch}, {notifier}) => {
  listen({
    actionCreator: walkChanged,
    effect(_, {getState, getOriginalState}) {
      const news = newsOf(getState(), getOriginalState());
      if (news && getState().app.foreground) {
        notifier.vibrate();
        AccessibilityInfo.announceForAccessibility(
          `${news.title}\n${news.body}`,
        );
      } else if (news) {
        void dispatch(notify({id: NOTIFICATION_ID, channel: 'walk', ...news}));
      }
    },
  });
  listen({
    actionCreator: notificationTapped,
    effect({payload: id}) {
      if (id === NOTIFICATION_ID) {
        dispatch(linkRequested({linkType: 'walk', linkId: null}));
      }
    },
  });
};
