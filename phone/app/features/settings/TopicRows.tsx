import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {
  useAppDispatch,
  useAppSelector,
  useLanguage,
  useServices,
  useTown,
} from '../../state/hooks';
import {profileEdited} from '../../state/profile/profileSlice';
import {turnOn} from '../../state/sensors/permissions';
import {LinkRow, RowGroup, SwitchRow} from '../../ui/Row';

export function TopicRows() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const {topics} = useTown();
  const {openSettings} = useServices().permissions;
  const followed = useAppSelector(state => state.profile.fields.topics);
  const grant = useAppSelector(state => state.permissions?.notifications);
  const canTurnOn =
    grant === 'askable' || (grant === 'blocked' && openSettings !== null);

  // Built from the town's list, so that a topic which it has dropped goes too.
  const follow = (changed: string, on: boolean) =>
    topics
      .map(topic => topic.name)
      .filter(name => (name === changed ? on : followed.includes(name)));

  if (topics.length === 0 && !canTurnOn) {
    return null;
  }
  return (
    <RowGroup title={t('settings.topics')}>
      {canTurnOn && (
        <LinkRow
          icon="notifications-off-outline"
          label={t('settings.allowNotifications')}
          detail={t('settings.notificationsOff')}
          onPress={() => dispatch(turnOn('notifications'))}
        />
      )}
      {topics.map(topic => (
        <SwitchRow
          key={topic.name}
          icon="pricetag-outline"
          label={textIn(language, topic, 'name')}
          value={followed.includes(topic.name)}
          onChange={on =>
            dispatch(profileEdited({topics: follow(topic.name, on)}))
          }
        />
      ))}
    </RowGroup>
  );
}
