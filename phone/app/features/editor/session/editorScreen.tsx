import type {ComponentType} from 'react';
import {Provider} from 'react-redux';
import {syncContent} from '../../../state/content/sync';
import {useAppDispatch, useServices} from '../../../state/hooks';
import {Questions} from '../shared/Questions';
import {createDesk, DeskContext, type Desk} from './desk';
import {EditorStoreContext} from './queries';

const desks = new WeakMap<object, Desk>();

/** Gives a screen the desk that all of the editor's screens share. */
export function editorScreen<Props extends object>(
  Content: ComponentType<Props>,
) {
  return function EditorScreen(props: Props) {
    const dispatch = useAppDispatch();
    const {http} = useServices();
    const desk =
      desks.get(http) ?? createDesk(http, () => void dispatch(syncContent()));
    desks.set(http, desk);
    return (
      <Provider store={desk.store} context={EditorStoreContext}>
        <DeskContext value={desk}>
          <Questions>
            <Content {...props} />
          </Questions>
        </DeskContext>
      </Provider>
    );
  };
}
