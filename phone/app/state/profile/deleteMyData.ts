import {dataDeleted} from '../dataDeleted';
import {registerForPushes} from '../inbox/polling';
import {keptSlices, type KeptName} from '../slices';
import type {AppThunk} from '../store';

/** Resolves to whether the device's storage is cleared too. The server's side goes through the outbox. */
export const deleteMyData =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {save, pushGateway, notifier}) => {
    const before = getState();
    dispatch(dataDeleted());
    const cleared = (Object.keys(keptSlices) as KeptName[]).filter(
      name => getState()[name] !== before[name],
    );
    const saved = await Promise.all(cleared.map(save));
    await notifier.dismissAll();
    // A gateway with tokens hands out a new one, unrelated to the old.
    await pushGateway.unregister();
    await dispatch(registerForPushes());
    return saved.every(Boolean);
  };
