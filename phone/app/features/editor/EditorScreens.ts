// One file to load, since Metro puts whatever two lazy files share into the visitors' first load.
import type {ComponentType} from 'react';
import type {EditorRoute, ScreenProps} from '../../config/routes';
import {AccessFormScreen} from './access/AccessFormScreen';
import {AccountsScreen} from './admin/AccountsScreen';
import {MapDataScreen} from './admin/MapDataScreen';
import {NewAccountScreen} from './admin/NewAccountScreen';
import {TownScreen} from './admin/TownScreen';
import {ItemFormScreen} from './items/ItemFormScreen';
import {ListScreen} from './list/ListScreen';
import {MenuScreen} from './menu/MenuScreen';
import {PushScreen} from './push/PushScreen';
import {ImportScreen} from './spreadsheet/ImportScreen';
import {editorScreen} from './session/editorScreen';

export const editorScreens: {
  [Name in EditorRoute]: ComponentType<ScreenProps<Name>>;
} = {
  Editor: editorScreen(MenuScreen),
  EditorList: editorScreen(ListScreen),
  EditorForm: editorScreen(ItemFormScreen),
  EditorImport: editorScreen(ImportScreen),
  EditorAccess: editorScreen(AccessFormScreen),
  EditorPush: editorScreen(PushScreen),
  EditorTown: editorScreen(TownScreen),
  EditorMapData: editorScreen(MapDataScreen),
  EditorAccounts: editorScreen(AccountsScreen),
  EditorNewAccount: editorScreen(NewAccountScreen),
};
