import {useImperativeHandle, useRef, useState} from 'react';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Gallery, type GalleryRefType} from 'react-native-zoom-toolkit';
import type {PicturePagesProps} from './types';

export function PicturePages({
  urls,
  page,
  onPage,
  renderPicture,
  ref,
}: PicturePagesProps) {
  const gallery = useRef<GalleryRefType>(null);
  const [first] = useState(page);
  const [size, setSize] = useState({width: 0, height: 0});
  useImperativeHandle(ref, () => ({
    setIndex: index => gallery.current?.setIndex(index),
  }));
  return (
    // Android's modal is a window of its own, which no root outside it reaches.
    <GestureHandlerRootView>
      <View
        style={fill}
        onLayout={({nativeEvent: {layout}}) =>
          setSize({width: layout.width, height: layout.height})
        }>
        <Gallery
          ref={gallery}
          data={urls}
          initialIndex={first}
          windowSize={3}
          maxScale={4}
          tapOnEdgeToItem={false}
          onIndexChange={onPage}
          renderItem={(url, index) => (
            <View style={size}>{renderPicture(url, index)}</View>
          )}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const fill = {flex: 1};
