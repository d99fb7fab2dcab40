import type {Ref} from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  View,
  type FlatListProps,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

/** Small batches keep each task short, and a small window keeps few rows mounted. */
const windowing = {
  initialNumToRender: 7,
  maxToRenderPerBatch: 4,
  windowSize: 7,
};

const whenShown =
  (onLayout: ViewProps['onLayout']) => (event: LayoutChangeEvent) =>
    event.nativeEvent.layout.width > 0 && onLayout?.(event);

const Cell = ({
  children,
  style,
  onLayout,
}: Pick<ViewProps, 'children' | 'style' | 'onLayout'>) => (
  <View style={style} onLayout={whenShown(onLayout)}>
    {children}
  </View>
);

const scroller = (props: ScrollViewProps) => (
  <ScrollView
    {...props}
    onLayout={whenShown(props.onLayout)}
    onContentSizeChange={(width, height) =>
      width > 0 && props.onContentSizeChange?.(width, height)
    }
    onScroll={event =>
      event.nativeEvent.layoutMeasurement.width > 0 && props.onScroll?.(event)
    }
  />
);

/**
 * A list of thousands of rows. A browser measures a screen under another as
 * empty; this list ignores those measurements, so Back finds it where it was.
 */
export function LongList<Item>({
  refreshing,
  onRefresh,
  ...props
}: FlatListProps<Item> & {ref?: Ref<FlatList<Item>>}) {
  return (
    <FlatList
      {...windowing}
      {...props}
      refreshControl={
        onRefresh ? (
          <RefreshControl
            refreshing={Boolean(refreshing)}
            onRefresh={onRefresh}
          />
        ) : undefined
      }
      CellRendererComponent={Cell}
      renderScrollComponent={scroller}
    />
  );
}
