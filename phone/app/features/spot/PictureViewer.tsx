import {useRef, useState, type ComponentRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';
import {Picture} from '../../ui/Picture';

type Props = {
  urls: string[];
  first: number;
  standIn: ReactNode;
  onClose: () => void;
};

export function PictureViewer({urls, first, standIn, onClose}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const pages = useRef<ComponentRef<typeof ScrollView>>(null);
  const [page, setPage] = useState(first);
  const turnTo = (index: number, animated = true) =>
    pages.current?.scrollTo({x: index * width, animated});
  const labelOf = (index: number) =>
    t('spot.picture', {number: index + 1, total: urls.length});

  const step = (by: -1 | 1) => {
    const atEnd = urls[page + by] === undefined;
    return (
      <IconButton
        icon={by < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(by < 0 ? 'spot.previous' : 'spot.next')}
        color={atEnd ? colors.hint : colors.white}
        disabled={atEnd}
        onPress={() => turnTo(page + by)}
      />
    );
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={labelOf(page)}
      onRequestClose={onClose}>
      <View
        style={[
          styles.room,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <IconButton
          icon="close"
          label={t('common.close')}
          color={colors.white}
          onPress={onClose}
          style={styles.close}
        />
        <ScrollView
          ref={pages}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onContentSizeChange={() => turnTo(page, false)}
          onScroll={({nativeEvent}) =>
            setPage(Math.round(nativeEvent.contentOffset.x / width))
          }>
          {urls.map((url, index) => (
            <View key={index} style={[styles.page, {width}]}>
              {Math.abs(index - page) <= 1 && (
                <Picture
                  url={url}
                  size="full"
                  fit="contain"
                  label={labelOf(index)}
                  standIn={standIn}
                  style={styles.picture}
                />
              )}
            </View>
          ))}
        </ScrollView>
        {urls.length > 1 && (
          <View style={styles.steps}>
            {step(-1)}
            <AppText variant="detail" color="white" bold>
              {page + 1} / {urls.length}
            </AppText>
            {step(1)}
          </View>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, backgroundColor: colors.title},
  close: {alignSelf: 'flex-end', margin: space.s},
  page: {height: '100%'},
  picture: {flex: 1, backgroundColor: colors.title},
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    padding: space.s,
  },
});
