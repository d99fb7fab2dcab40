import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type MouseEvent,
  type ReactNode,
} from 'react';
import {flushSync} from 'react-dom';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {PicturePagesProps} from './types';

const ZOOM = 2.5;

/** The browser scrolls and pinches by itself, which spares it the phone's gesture libraries. */
export function PicturePages({
  urls,
  page,
  onPage,
  renderPicture,
  ref,
}: PicturePagesProps) {
  const {width} = useWindowDimensions();
  const pages = useRef<ComponentRef<typeof ScrollView>>(null);
  const turnTo = (index: number, animated = true) =>
    pages.current?.scrollTo({x: index * width, animated});
  useImperativeHandle(ref, () => ({setIndex: turnTo}));
  return (
    <ScrollView
      ref={pages}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onContentSizeChange={() => turnTo(page, false)}
      onScroll={({nativeEvent}) =>
        onPage(Math.round(nativeEvent.contentOffset.x / width))
      }>
      {urls.map((url, index) => (
        <View key={index} style={[styles.page, {width}]}>
          {Math.abs(index - page) <= 1 && (
            <Zoomable>{renderPicture(url, index)}</Zoomable>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

/** A tap zooms in on the tapped point, and the next one zooms out. */
function Zoomable({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const frame = useRef<HTMLDivElement>(null);
  const [zoomed, setZoomed] = useState(false);

  function toggle({currentTarget, clientX, clientY, detail}: MouseEvent) {
    const {left, top, width, height} = currentTarget.getBoundingClientRect();
    const byKeyboard = detail === 0;
    const x = byKeyboard ? width / 2 : clientX - left;
    const y = byKeyboard ? height / 2 : clientY - top;
    flushSync(() => setZoomed(!zoomed));
    frame.current?.scrollTo(x * (ZOOM - 1), y * (ZOOM - 1));
  }

  return (
    <div ref={frame} style={frameStyle}>
      <button
        type="button"
        aria-label={t(zoomed ? 'common.zoomOut' : 'common.zoomIn')}
        onClick={toggle}
        style={zoomed ? closeStyle : wholeStyle}>
        {children}
      </button>
    </div>
  );
}

const frameStyle = {position: 'absolute', inset: 0, overflow: 'auto'} as const;
const buttonStyle = (scale: number, cursor: string) => ({
  display: 'flex',
  width: `${scale * 100}%`,
  height: `${scale * 100}%`,
  padding: 0,
  border: 0,
  outlineOffset: -2,
  cursor,
});
const wholeStyle = buttonStyle(1, 'zoom-in');
const closeStyle = buttonStyle(ZOOM, 'zoom-out');

const styles = StyleSheet.create({page: {height: '100%'}});
