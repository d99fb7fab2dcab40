import {ageBands, residencies} from '@town-guide/core/schemas/visitor';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {
  useAppDispatch,
  useAppSelector,
  useLanguage,
  useTown,
} from '../../state/hooks';
import {profileEdited} from '../../state/profile/profileSlice';
import {RowGroup} from '../../ui/Row';
import {ChoiceRow} from './ChoiceRow';
import {NicknameField} from './NicknameField';

export function ProfileRows() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const {areas} = useTown();
  const profile = useAppSelector(state => state.profile.fields);
  function nameOfArea(name: string | null) {
    const area = areas.find(it => it.name === name);
    return area ? textIn(language, area, 'name') : t('settings.notSet');
  }
  return (
    <RowGroup title={t('settings.profile')}>
      <NicknameField />
      <ChoiceRow
        icon="person-outline"
        label={t('settings.ageBand')}
        values={ageBands}
        value={profile.ageBand}
        nameOf={band => t(`settings.ageBands.${band}`)}
        onChange={ageBand => dispatch(profileEdited({ageBand}))}
      />
      <ChoiceRow
        icon="home-outline"
        label={t('settings.residency')}
        values={residencies}
        value={profile.residency}
        nameOf={residency => t(`settings.residencies.${residency}`)}
        onChange={residency => dispatch(profileEdited({residency}))}
      />
      {profile.residency === 'resident' && areas.length > 0 && (
        <ChoiceRow
          icon="map-outline"
          label={t('settings.area')}
          values={[null, ...areas.map(area => area.name)]}
          value={profile.area}
          nameOf={nameOfArea}
          onChange={area => dispatch(profileEdited({area}))}
        />
      )}
    </RowGroup>
  );
}
