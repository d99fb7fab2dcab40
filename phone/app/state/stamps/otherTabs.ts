import {cameToFront} from '../app';
import {open} from '../storage/kept';
import type {Effect} from '../store';
import {keptStamps, stampsReloaded} from './stampsSlice';

/** Browser tabs share one store. A tab that kept its old list would write over another's new stamps. */
export const followOtherTabs: Effect = listen => {
  listen({
    actionCreator: cameToFront,
    async effect(_, {dispatch, getState, extra}) {
      const held = getState().stamps;
      const text =
        (await extra.save('stamps')) && (await extra.values.read('stamps'));
      const opened = text ? open(keptStamps, text) : null;
      if (opened?.outcome === 'whole' && getState().stamps === held) {
        const stored = keptStamps.schema.parse(opened.value);
        if (JSON.stringify(stored) !== JSON.stringify(held)) {
          dispatch(stampsReloaded(stored));
        }
      }
    },
  });
};
