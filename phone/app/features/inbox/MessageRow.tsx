import type {InboxItem} from '@town-guide/core/schemas/visitor';
import {textIn} from '@town-guide/core/text/language';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {linkRequested} from '../../state/app';
import {useAppDispatch, useDates, useLanguage} from '../../state/hooks';
import {messageDeleted, messageRead} from '../../state/inbox/inboxSlice';
import {colors, radii, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {Pill} from '../../ui/Pill';
import {Touchable} from '../../ui/Touchable';

const SWIPE_TO_DELETE = 110;

const underside = () => (
  <View style={styles.underside}>
    <Icon name="trash" color={colors.white} />
  </View>
);

export function MessageRow({item}: {item: InboxItem}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const dates = useDates();
  // A mouse clicks at the end of a drag.
  const dragged = useRef(false);
  const title = textIn(language, item, 'title');
  const body = textIn(language, item, 'body');
  const remove = () => dispatch(messageDeleted(item.id));
  function open() {
    if (!dragged.current) {
      dispatch(messageRead(item.id));
      dispatch(linkRequested(item));
    }
  }
  return (
    <Swipeable
      renderRightActions={underside}
      rightThreshold={SWIPE_TO_DELETE}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableOpen={remove}
      containerStyle={styles.frame}>
      <View style={[styles.row, !item.read && styles.unread]}>
        <Touchable onPress={open} style={styles.words}>
          <View style={styles.top}>
            {!item.read && <Pill tone="danger" label={t('inbox.new')} />}
            <AppText variant="caption">
              {dates.instant(item.receivedAt)}
            </AppText>
          </View>
          <AppText color="title" bold={!item.read}>
            {title}
          </AppText>
          {body !== '' && <AppText variant="detail">{body}</AppText>}
        </Touchable>
        <IconButton
          icon="trash-outline"
          color={colors.hint}
          label={t('inbox.deleteOne', {title})}
          onPress={remove}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  frame: {borderWidth: 1, borderColor: colors.rule, borderRadius: radii.card},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.ground,
  },
  unread: {backgroundColor: colors.white},
  words: {flex: 1, gap: 2, padding: space.m, paddingRight: 0},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  underside: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    // Inset, or its colour shows round the corners of a row at rest.
    margin: 2,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
