import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Kind} from '@town-guide/core/schemas/content';
import type {Category} from '@town-guide/core/schemas/spot';
import type {Redemption} from '@town-guide/core/schemas/visitor';

export type TabRoutes = {
  Courses: undefined;
  Map: undefined;
  Home: undefined;
  Rally: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NotFound: undefined;

  Category: {category: Category};
  Search: undefined;
  Spot: {id: string};

  Course: {id: string};
  Walk: undefined;
  WalkSummary: {id: string};

  SensorCheck: undefined;

  Redeem: {kind: Redemption['kind']; id: string};
  Coupons: undefined;
  Pamphlets: undefined;
  Pamphlet: {id: string};
  Notices: undefined;
  Notice: {id: string};
  Access: undefined;
  Website: undefined;
  Inbox: undefined;

  Editor: undefined;
  EditorList: {kind: Kind};
  EditorForm: {kind: Kind; id?: string};
  EditorImport: undefined;
  EditorAccess: undefined;
  EditorPush: undefined;
  EditorTown: undefined;
  EditorMapData: undefined;
  EditorAccounts: undefined;
  EditorNewAccount: undefined;
};

export type EditorRoute = Extract<keyof StackRoutes, `Editor${string}`>;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
