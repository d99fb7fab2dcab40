import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../ui/EmptyState';
import {Screen, ScrollColumn} from '../ui/Screen';

export function GoneScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const goHome = () =>
    navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});
  return (
    <Screen title={t('common.appName')}>
      <ScrollColumn>
        <EmptyState
          icon="leaf-outline"
          title={t('common.gone')}
          action={{label: t('common.toHome'), onPress: goHome}}
        />
      </ScrollColumn>
    </Screen>
  );
}
