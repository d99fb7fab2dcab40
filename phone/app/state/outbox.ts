import {isAnyOf} from '@reduxjs/toolkit';
import {isAxiosError} from 'axios';
import {
  deleteProfile,
  postRedemption,
  putProfile,
} from '../services/api/visitorApi';
import {newDeviceId} from '../services/device/deviceId';
import {appStarted, cameToFront, clockTicked, connectionChanged} from './app';
import {dataDeleted} from './dataDeleted';
import {
  deletionDelivered,
  deviceIdMade,
  profileDelivered,
  profileEdited,
} from './profile/profileSlice';
import {
  redemptionDelivered,
  redemptionSaved,
} from './redemptions/redemptionsSlice';
import {selectRedemptions} from './redemptions/selectors';
import type {RootState} from './slices';
import type {AppThunk, Effect} from './store';

type Errand = AppThunk<Promise<void>>;

const sendProfile: Errand = async (dispatch, getState, services) => {
  if (!getState().profile.deviceId) {
    dispatch(deviceIdMade(await newDeviceId(services.device)));
  }
  // A profile whose id the phone has lost could never be deleted.
  const idIsKept = await services.save('profile');
  const {deviceId, fields, unsent} = getState().profile;
  if (idIsKept && deviceId && unsent) {
    await putProfile(services.http, {...fields, deviceId});
    if (getState().profile.fields === fields) {
      dispatch(profileDelivered());
    }
  }
};

function errandsIn(state: RootState): Errand[] {
  const deletions = state.profile.unsentDeletions.map(
    (deviceId): Errand =>
      async (dispatch, _, {http}) => {
        await deleteProfile(http, deviceId);
        dispatch(deletionDelivered(deviceId));
      },
  );
  const redemptions = selectRedemptions(state)
    .filter(record => !record.delivered)
    .map((record): Errand => async (dispatch, _, {http}) => {
      await postRedemption(http, record);
      dispatch(redemptionDelivered(record.id));
    });
  return deletions.concat(redemptions, state.profile.unsent ? sendProfile : []);
}

const runErrands: Errand = async (dispatch, getState, {reportError}) => {
  for (const errand of errandsIn(getState())) {
    try {
      await dispatch(errand);
    } catch (error) {
      if (!isAxiosError(error)) {
        reportError(error);
      } else if (!error.response) {
        return;
      }
    }
  }
};

const isOccasion = isAnyOf(
  appStarted,
  cameToFront,
  connectionChanged,
  clockTicked,
  redemptionSaved,
  profileEdited,
  dataDeleted,
);

/**
 * Sends what the server has not confirmed, and tries again each minute. Calls go
 * one at a time, so a deletion never overtakes the write that it must undo.
 */
export const deliverOutbox: Effect = listen => {
  let running = false;
  let asked = false;
  listen({
    predicate: (action, {app}) => app.online && isOccasion(action),
    async effect(_, {dispatch, signal}) {
      asked = true;
      if (running) {
        return;
      }
      running = true;
      while (asked && !signal.aborted) {
        asked = false;
        await dispatch(runErrands);
      }
      running = false;
    },
  });
};
