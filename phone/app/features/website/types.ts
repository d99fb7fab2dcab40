import type {Ref} from 'react';

export type PageControls = {goBack(): void; reload(): void};
export type Whereabouts = {url: string; canGoBack: boolean};

export type PageViewProps = {
  url: string;
  title: string;
  ref: Ref<PageControls>;
  onMoved(whereabouts: Whereabouts): void;
  onFailed(): void;
};
