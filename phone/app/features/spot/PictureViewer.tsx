import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';
import {Overlay} from '../../ui/Overlay';
import {Picture} from '../../ui/Picture';
import {PicturePages} from './PicturePages';
import type {PageTurner} from './types';

type Props = {
  urls: string[];
  first: number;
  standIn: ReactNode;
  onClose: () => void;
};

export function PictureViewer({urls, first, standIn, onClose}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const pages = useRef<PageTurner>(null);
  const [page, setPage] = useState(first);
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
        onPress={() => pages.current?.setIndex(page + by)}
      />
    );
  };

  return (
    <Overlay aria-label={labelOf(page)} onRequestClose={onClose}>
      <View
        style={[
          styles.room,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        <IconButton
          icon="close"
          label={t('common.close')}
          color={colors.white}
          onPress={onClose}
          style={styles.close}
        />
        <PicturePages
          ref={pages}
          urls={urls}
          page={page}
          onPage={setPage}
          renderPicture={(url, index) => (
            <Picture
              url={url}
              size="full"
              fit="contain"
              label={labelOf(index)}
              standIn={standIn}
              style={styles.picture}
            />
          )}
        />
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
    </Overlay>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, backgroundColor: colors.title},
  close: {alignSelf: 'flex-end', margin: space.s},
  picture: {flex: 1, backgroundColor: colors.title},
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    padding: space.s,
  },
});
