import {
  buildCreateApi,
  coreModule,
  reactHooksModule,
  type BaseQueryFn,
} from '@reduxjs/toolkit/query/react';
import type {Items, Kind} from '@town-guide/core/schemas/content';
import type {Editor} from '@town-guide/core/schemas/editor';
import type {RedemptionCounts} from '@town-guide/core/schemas/editorApi';
import type {Town} from '@town-guide/core/schemas/town';
import {createContext} from 'react';
import {
  createDispatchHook,
  createSelectorHook,
  createStoreHook,
  type ReactReduxContextValue,
} from 'react-redux';
import {
  failureOf,
  type EditorSession,
  type Failure,
} from '../../../services/api/editorSession';

export const EditorStoreContext = createContext<ReactReduxContextValue | null>(
  null,
);
export const useEditorSelector = createSelectorHook(EditorStoreContext);

const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule({
    hooks: {
      useDispatch: createDispatchHook(EditorStoreContext),
      useSelector: useEditorSelector,
      useStore: createStoreHook(EditorStoreContext),
    },
  }),
);

const baseQuery: BaseQueryFn<string, unknown, Failure> = (url, {extra}) =>
  (extra as EditorSession).call({url}).then(
    data => ({data}),
    error => ({error: failureOf(error)}),
  );

export const pathOf = (list: Kind | 'editors', id?: string) =>
  `/editor/${list}${id ? `/${encodeURIComponent(id)}` : ''}`;

export const subjects = ['items', 'town', 'accounts', 'form'] as const;

/** What the editor's screens read from the server, drafts included. */
export const queries = createApi({
  baseQuery,
  tagTypes: subjects,
  // Other editors work at the same time, and a save must carry the latest `updatedAt`.
  keepUnusedDataFor: 0,
  endpoints: build => ({
    me: build.query<Editor, void>({
      query: () => '/sessions',
      providesTags: ['accounts'],
    }),
    editors: build.query<Editor[], void>({
      query: () => pathOf('editors'),
      providesTags: ['accounts'],
    }),
    town: build.query<Town, void>({
      query: () => '/editor/town',
      providesTags: ['town'],
    }),
    redemptions: build.query<RedemptionCounts, void>({
      query: () => '/editor/redemptions',
      providesTags: ['items'],
    }),
    items: build.query<Items[Kind][], Kind>({
      query: kind => pathOf(kind),
      providesTags: (_items, _failure, kind) => [{type: 'items', id: kind}],
      // Comparing thousands of spots costs more than drawing a screenful again.
      structuralSharing: false,
    }),
    /** What a form starts from.  */
    form: build.query<{town: Town; stored: unknown}, string | null>({
      async queryFn(path, _api, _options, read) {
        const [town, stored] = await Promise.all([
          read('/editor/town'),
          path ? read(path) : null,
        ]);
        const error = town.error ?? stored?.error;
        return error
          ? {error}
          : {data: {town: town.data as Town, stored: stored?.data ?? null}};
      },
      providesTags: ['form'],
    }),
  }),
});

export const fresh = {refetchOnMountOrArgChange: true};

export function useItems<K extends Kind>(kind: K, options?: typeof fresh) {
  const {currentData, error, isFetching, refetch} = queries.useItemsQuery(
    kind,
    options,
  );
  return {
    data: currentData as Items[K][] | undefined,
    error,
    isFetching,
    refetch,
  };
}
