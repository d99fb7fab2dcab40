import type {ComponentType} from 'react';
import type {
  EditorRoute,
  ScreenProps,
  StackRoutes,
  TabRoutes,
} from '../config/routes';
import {GoneScreen} from '../parts/GoneScreen';
import {HomeTab} from './HomeTab';
import {lazyScreen} from './lazyScreen';

const lazyEditorScreen = <Name extends EditorRoute>(name: Name) =>
  lazyScreen<'Screen', ScreenProps<Name>>('Screen', async () => {
    const {editorScreens} = await import('../features/editor/EditorScreens');
    return {Screen: editorScreens[name]};
  });

/** Every screen, with its link below `/app/`. */
export const tabScreens: Record<
  keyof TabRoutes,
  {path: string; component: ComponentType}
> = {
  Courses: {
    path: 'courses',
    component: lazyScreen(
      'CoursesScreen',
      () => import('../features/courses/CoursesScreen'),
    ),
  },
  Map: {
    path: 'map',
    component: lazyScreen(
      'MapScreen',
      () => import('../features/places/MapScreen'),
    ),
  },
  Home: {path: '', component: HomeTab},
  Rally: {
    path: 'rally',
    component: lazyScreen(
      'RallyScreen',
      () => import('../features/rally/RallyScreen'),
    ),
  },
  Settings: {
    path: 'settings',
    component: lazyScreen(
      'SettingsScreen',
      () => import('../features/settings/SettingsScreen'),
    ),
  },
};

export const stackScreens: {
  [Name in Exclude<keyof StackRoutes, 'Tabs'>]: {
    path: string;
    component: ComponentType<ScreenProps<Name>>;
  };
} = {
  NotFound: {path: '*', component: GoneScreen},

  Category: {
    path: 'category/:category',
    component: lazyScreen(
      'CategoryScreen',
      () => import('../features/places/CategoryScreen'),
    ),
  },
  Search: {
    path: 'search',
    component: lazyScreen(
      'SearchScreen',
      () => import('../features/places/SearchScreen'),
    ),
  },
  Spot: {
    path: 'spots/:id',
    component: lazyScreen(
      'SpotScreen',
      () => import('../features/spot/SpotScreen'),
    ),
  },

  Course: {
    path: 'courses/:id',
    component: lazyScreen(
      'CourseScreen',
      () => import('../features/courses/CourseScreen'),
    ),
  },
  Walk: {
    path: 'walk',
    component: lazyScreen(
      'WalkScreen',
      () => import('../features/walk/WalkScreen'),
    ),
  },
  WalkSummary: {
    path: 'walks/:id',
    component: lazyScreen(
      'WalkSummaryScreen',
      () => import('../features/walk/WalkSummaryScreen'),
    ),
  },

  SensorCheck: {
    path: 'sensors',
    component: lazyScreen(
      'SensorCheckScreen',
      () => import('../features/sensorCheck/SensorCheckScreen'),
    ),
  },

  Redeem: {
    path: 'redeem/:kind/:id',
    component: lazyScreen(
      'RedeemScreen',
      () => import('../features/redeem/RedeemScreen'),
    ),
  },
  Coupons: {
    path: 'coupons',
    component: lazyScreen(
      'CouponsScreen',
      () => import('../features/coupons/CouponsScreen'),
    ),
  },
  Pamphlets: {
    path: 'pamphlets',
    component: lazyScreen(
      'PamphletsScreen',
      () => import('../features/pamphlets/PamphletsScreen'),
    ),
  },
  Pamphlet: {
    path: 'pamphlets/:id',
    component: lazyScreen(
      'PamphletScreen',
      () => import('../features/pamphlets/PamphletScreen'),
    ),
  },
  Notices: {
    path: 'notices',
    component: lazyScreen(
      'NoticesScreen',
      () => import('../features/notices/NoticesScreen'),
    ),
  },
  Notice: {
    path: 'notices/:id',
    component: lazyScreen(
      'NoticeScreen',
      () => import('../features/notices/NoticeScreen'),
    ),
  },
  Access: {
    path: 'access',
    component: lazyScreen(
      'AccessScreen',
      () => import('../features/access/AccessScreen'),
    ),
  },
  Website: {
    path: 'website',
    component: lazyScreen(
      'WebsiteScreen',
      () => import('../features/website/WebsiteScreen'),
    ),
  },
  Inbox: {
    path: 'inbox',
    component: lazyScreen(
      'InboxScreen',
      () => import('../features/inbox/InboxScreen'),
    ),
  },

  Editor: {path: 'editor', component: lazyEditorScreen('Editor')},
  EditorList: {
    path: 'editor/:kind',
    component: lazyEditorScreen('EditorList'),
  },
  EditorForm: {
    path: 'editor/:kind/form/:id?',
    component: lazyEditorScreen('EditorForm'),
  },
  EditorImport: {
    path: 'editor/import',
    component: lazyEditorScreen('EditorImport'),
  },
  EditorAccess: {
    path: 'editor/access',
    component: lazyEditorScreen('EditorAccess'),
  },
  EditorPush: {
    path: 'editor/push',
    component: lazyEditorScreen('EditorPush'),
  },
  EditorTown: {
    path: 'editor/town',
    component: lazyEditorScreen('EditorTown'),
  },
  EditorMapData: {
    path: 'editor/map-data',
    component: lazyEditorScreen('EditorMapData'),
  },
  EditorAccounts: {
    path: 'editor/accounts',
    component: lazyEditorScreen('EditorAccounts'),
  },
  EditorNewAccount: {
    path: 'editor/accounts/new',
    component: lazyEditorScreen('EditorNewAccount'),
  },
};
