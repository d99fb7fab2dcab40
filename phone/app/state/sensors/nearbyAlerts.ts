import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  alertLogSchema,
  emptyAlertLog,
  nextAlert,
  type AlertLog,
} from '@town-guide/core/sensors/nearbyAlerts';
import {indexPlaces} from '@town-guide/core/sensors/placeIndex';
import {textIn} from '@town-guide/core/text/language';
import {i18n} from '../../locales';
import {selectItems, selectToday} from '../content/selectors';
import {dataDeleted} from '../dataDeleted';
import {selectLanguage} from '../language';
import type {RootState} from '../slices';
import {selectStampedSpotIds, selectTargets} from '../stamps/selectors';
import type {Effect} from '../store';
import {selectMayNotify} from './availability';
import {notify} from './notifications';
import {fixesArrived} from './sensorsSlice';

export const keptAlertLog = {version: 1, schema: alertLogSchema};

export const alertLogSlice = createSlice({
  name: 'alertLog',
  initialState: emptyAlertLog,
  reducers: {
    alertLogged: (_, {payload}: PayloadAction<AlertLog>) => payload,
  },
  extraReducers: builder => builder.addCase(dataDeleted, () => emptyAlertLog),
});
const {alertLogged} = alertLogSlice.actions;

export const selectSpotIndex = createSelector(
  [(state: RootState) => selectItems(state, 'spots')],
  indexPlaces,
);

export const alertNearby: Effect = listen => {
  listen({
    actionCreator: fixesArrived,
    async effect({payload: {fixes}}, {dispatch, getState, extra}) {
      const state = getState();
      const fix = fixes.at(-1);
      if (!fix || !state.sensorChoices.rallyAlerts || !selectMayNotify(state)) {
        return;
      }
      const alert = nextAlert(state.alertLog, fix, {
        spots: selectSpotIndex(state),
        isStampMissing: id => selectTargets(state).byId.has(id),
        isStamped: id => selectStampedSpotIds(state).has(id),
        today: selectToday(state),
        now: Date.now(),
      });
      if (!alert) {
        return;
      }
      const {spot, reason, log} = alert;
      const language = selectLanguage(state);
      dispatch(alertLogged(log));
      // Written first, so that a restart cannot repeat it.
      await extra.save('alertLog');
      await dispatch(
        notify({
          id: `nearby-${spot.id}`,
          channel: 'nearby',
          title: i18n.t(`sensors.nearby.${reason}`),
          body: textIn(language, spot, 'name'),
          link: {linkType: 'spot', linkId: spot.id},
        }),
      );
    },
  });
};
