import {useNavigation} from '@react-navigation/native';
import {languages, textIn} from '@town-guide/core/text/language';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SensorSwitches} from '../../parts/SensorSwitches';
import {StorageWarning} from '../../parts/StorageWarning';
import {
  useAppDispatch,
  useAppSelector,
  useLanguage,
  useTown,
} from '../../state/hooks';
import {languageChosen} from '../../state/language';
import {AppText} from '../../ui/AppText';
import {LinkRow, RowGroup} from '../../ui/Row';
import {Screen, ScrollColumn} from '../../ui/Screen';
import {ChoiceRow} from './ChoiceRow';
import {DeleteDataRow} from './DeleteDataRow';
import {ProfileRows} from './ProfileRows';
import {TopicRows} from './TopicRows';

export function SettingsScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();
  const town = useTown();
  const choice = useAppSelector(state => state.language);
  const credit = [
    textIn(useLanguage(), town, 'dataCredit'),
    town.baseMap?.credit,
  ]
    .filter(Boolean)
    .join('\n');
  // A new key also empties what is typed in the profile's fields.
  const [deletions, setDeletions] = useState(0);
  return (
    <Screen title={t('settings.title')} ground="grey">
      <StorageWarning />
      <ScrollColumn>
        <ProfileRows key={deletions} />
        <TopicRows />
        <SensorSwitches />
        <RowGroup title={t('settings.general')}>
          <ChoiceRow
            icon="language-outline"
            label={t('settings.language')}
            values={['device', ...languages] as const}
            value={choice}
            nameOf={language => t(`settings.languages.${language}`)}
            onChange={language => dispatch(languageChosen(language))}
          />
          <LinkRow
            icon="create-outline"
            label={t('settings.editor')}
            onPress={() => navigate('Editor')}
          />
          <DeleteDataRow onDeleted={() => setDeletions(deletions + 1)} />
        </RowGroup>
        {credit !== '' && (
          <AppText variant="caption" selectable>
            {`${t('settings.credit')}\n${credit}`}
          </AppText>
        )}
      </ScrollColumn>
    </Screen>
  );
}
