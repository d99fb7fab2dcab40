import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useWindowTitle} from './useWindowTitle';

export type TopBarProps = {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
};

export function TopBar({title, leading, actions}: TopBarProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === 'tab';
  useWindowTitle(title);
  return (
    <View role="banner" style={[styles.bar, isTab && styles.inset]}>
      {!isTab && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      {leading}
      <AppText
        variant={isTab ? 'title' : 'heading'}
        role="heading"
        aria-level={1}
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  inset: {paddingLeft: space.l},
  title: {flex: 1},
});
