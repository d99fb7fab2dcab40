import {useIsFocused} from '@react-navigation/native';
import {textIn} from '@town-guide/core/text/language';
import type {Outlook} from '@town-guide/core/walk/outlook';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScreenProps} from '../../config/routes';
import {BackgroundBanner} from '../../parts/BackgroundBanner';
import {LocationBanner} from '../../parts/LocationBanner';
import {StorageWarning} from '../../parts/StorageWarning';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {
  selectCurrentWalk,
  selectOutlook,
  type CurrentWalk,
} from '../../state/walk/selectors';
import {space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {EmptyState} from '../../ui/EmptyState';
import {IconButton} from '../../ui/IconButton';
import {Pill} from '../../ui/Pill';
import {Screen, ScrollColumn} from '../../ui/Screen';
import {Sheet} from '../../ui/Sheet';
import {Guidance} from './Guidance';
import {StopChecklist} from './StopChecklist';
import {StoryCard} from './StoryCard';
import {StorySheet} from './StorySheet';
import {WalkControls} from './WalkControls';
import {WalkMap} from './WalkMap';
import {WalkProgress} from './WalkProgress';

export function WalkScreen({navigation}: ScreenProps<'Walk'>) {
  const {t} = useTranslation();
  const current = useAppSelector(selectCurrentWalk);
  const outlook = useAppSelector(selectOutlook);
  const unseenId = useAppSelector(state => state.pastWalks.unseenId);
  const endedId = useIsFocused() && !current ? unseenId : null;
  useEffect(() => {
    if (endedId) {
      navigation.replace('WalkSummary', {id: endedId});
    }
  }, [endedId, navigation]);

  if (current && outlook) {
    return <WalkUnderWay {...current} outlook={outlook} />;
  }
  const toCourses = () =>
    navigation.navigate('Tabs', {screen: 'Courses'}, {pop: true});
  return (
    <Screen title={t('walk.title')}>
      {!unseenId && (
        <ScrollColumn>
          <EmptyState
            icon="footsteps-outline"
            title={t('walk.none')}
            hint={t('walk.noneHint')}
            action={{label: t('walk.toCourses'), onPress: toCourses}}
          />
        </ScrollColumn>
      )}
    </Screen>
  );
}

function WalkUnderWay({outlook, ...current}: CurrentWalk & {outlook: Outlook}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {guide, walk} = current;
  const {aim, atStop} = outlook;
  const [listing, setListing] = useState(false);
  const [reading, setReading] = useState<number | null>(null);
  const story = guide.stops[reading ?? -1];
  // Large text leaves no room to keep the buttons in view, nor the story under the map.
  const hasRoom = useTextScale() < 1.5;
  const storyCard = atStop && (
    <StoryCard stop={atStop} onPress={() => setReading(atStop.index)} />
  );
  const controls = <WalkControls walk={walk} />;
  return (
    <Screen
      title={textIn(language, guide.course, 'name')}
      footer={hasRoom && controls}
      actions={
        <>
          {walk.simulated && hasRoom && (
            <View>
              <Pill label={t('walk.simulated')} />
            </View>
          )}
          {guide.stops.length > 0 && (
            <IconButton
              icon="list"
              label={t('walk.allStops')}
              onPress={() => setListing(true)}
            />
          )}
        </>
      }>
      <StorageWarning />
      <ScrollColumn contentContainerStyle={styles.column}>
        <Guidance {...current} aim={aim} />
        {!walk.simulated && <LocationBanner style={styles.inset} />}
        {!walk.simulated && <BackgroundBanner style={styles.inset} />}
        {!hasRoom && storyCard}
        <WalkMap {...current} aim={aim} onStopPress={setReading} />
        {hasRoom && storyCard}
        <WalkProgress course={guide.course} outlook={outlook} />
        {!hasRoom && <View style={styles.inset}>{controls}</View>}
      </ScrollColumn>
      {listing && (
        <Sheet title={t('walk.allStops')} onClose={() => setListing(false)}>
          <StopChecklist
            stops={guide.stops.map(({index, spot}) => ({
              name: textIn(language, spot, 'name'),
              reached: walk.track.reached.includes(index),
            }))}
            onPress={index => {
              setListing(false);
              setReading(index);
            }}
          />
        </Sheet>
      )}
      {story && (
        <StorySheet spot={story.spot} onClose={() => setReading(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, gap: 0, padding: 0},
  inset: {paddingHorizontal: space.l, paddingBottom: space.s},
});
