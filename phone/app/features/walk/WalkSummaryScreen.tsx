import {useNavigation} from '@react-navigation/native';
import {formatDistance} from '@town-guide/core/geo/distance';
import {textIn} from '@town-guide/core/text/language';
import type {WalkRecord} from '@town-guide/core/walk/record';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScreenProps} from '../../config/routes';
import {courseLink} from '../../parts/course/courseLink';
import {coursePins, extentOf} from '../../parts/course/coursePins';
import {RouteDrawing} from '../../parts/course/RouteDrawing';
import {GoneScreen} from '../../parts/GoneScreen';
import {ShareSheet} from '../../parts/handoff/ShareSheet';
import {MAP_GROUND} from '../../parts/map/looks';
import {
  useAppDispatch,
  useAppSelector,
  useDates,
  useLanguage,
} from '../../state/hooks';
import {recordDeleted, summarySeen} from '../../state/walk/slices';
import {radii, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Panel} from '../../ui/Card';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {Pill} from '../../ui/Pill';
import {Screen, ScrollColumn} from '../../ui/Screen';
import {Figures} from './Figures';
import {StopChecklist} from './StopChecklist';

export function WalkSummaryScreen({route}: ScreenProps<'WalkSummary'>) {
  const dispatch = useAppDispatch();
  const {records, unseenId} = useAppSelector(state => state.pastWalks);
  const record = records.find(({id}) => id === route.params.id);
  useEffect(() => {
    if (unseenId === route.params.id) {
      dispatch(summarySeen());
    }
  }, [dispatch, route.params.id, unseenId]);
  return record ? <Summary record={record} /> : <GoneScreen />;
}

function Summary({record}: {record: WalkRecord}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const language = useLanguage();
  const dates = useDates();
  const [sheet, setSheet] = useState<'share' | 'remove' | null>(null);
  const name = textIn(language, record, 'name');
  const stops = record.stops.map(stop => ({
    ...stop,
    name: textIn(language, stop, 'name'),
  }));
  const figures = {
    distance: formatDistance(record.meters),
    time: t('courses.minutes', {minutes: record.minutes}),
    stops: `${stops.filter(stop => stop.reached).length}/${stops.length}`,
    stamps: String(record.stamps),
  };
  function remove() {
    setSheet(null);
    navigation.navigate('Tabs', {screen: 'Courses'}, {pop: true});
    dispatch(recordDeleted(record.id));
  }
  return (
    <Screen
      title={t('walk.summary')}
      ground="grey"
      footer={
        <Button
          icon="share-social-outline"
          label={t('handoff.share')}
          onPress={() => setSheet('share')}
        />
      }>
      <ScrollColumn>
        <Panel>
          <View style={styles.pills}>
            {record.completed ? (
              <Pill tone="good" icon="checkmark" label={t('walk.completed')} />
            ) : (
              <Pill label={t('walk.ended')} />
            )}
            {record.simulated && <Pill label={t('walk.simulated')} />}
          </View>
          <View>
            <AppText variant="title">{name}</AppText>
            <AppText variant="detail">
              {dates.instant(record.startedAt, 'fullDateTime')}
            </AppText>
          </View>
          <View style={styles.drawing}>
            <RouteDrawing
              label={t('courses.drawing', {name})}
              camera={{fit: extentOf(record.line, stops)}}
              // Here the colour goes to what was walked, and the grey to what was not.
              lines={[
                {id: 'course', points: record.line, look: 'walked'},
                {id: 'walked', points: record.walked, look: 'route'},
              ]}
              pins={coursePins(
                record.line,
                stops.map(stop => ({...stop, greyed: !stop.reached})),
              )}
            />
          </View>
          <Figures
            large
            figures={(['distance', 'time', 'stops', 'stamps'] as const).map(
              key => ({label: t(`walk.${key}`), value: figures[key]}),
            )}
          />
        </Panel>
        {stops.length > 0 && (
          <Panel title={t('walk.allStops')}>
            <StopChecklist
              stops={stops}
              onPress={index =>
                navigation.navigate('Spot', {id: stops[index]?.spotId ?? ''})
              }
            />
          </Panel>
        )}
        <Button
          look="quiet"
          label={t('walk.remove')}
          onPress={() => setSheet('remove')}
        />
      </ScrollColumn>
      {sheet === 'share' && (
        <ShareSheet
          item={{
            title: t('walk.shareTitle', {name}),
            summary: t('walk.shareFigures', figures),
            link: courseLink(record.courseId),
          }}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          destructive
          title={t('walk.removeTitle')}
          message={t('walk.removeMessage')}
          confirmLabel={t('walk.removeConfirm')}
          onConfirm={remove}
          onCancel={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  drawing: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: MAP_GROUND,
  },
});
