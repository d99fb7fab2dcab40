import type {ReactElement, Ref} from 'react';

export type PageTurner = {setIndex: (index: number) => void};

/** Pictures side by side, to swipe through and zoom into. */
export type PicturePagesProps = {
  urls: string[];
  page: number;
  onPage: (index: number) => void;
  /** Fills whatever holds it. */
  renderPicture: (url: string, index: number) => ReactElement;
  ref: Ref<PageTurner>;
};
