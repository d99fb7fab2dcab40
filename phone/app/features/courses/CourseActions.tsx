import {
  courseToGpx,
  GPX_MEDIA_TYPE,
  gpxFileName,
} from '@town-guide/core/course/gpx';
import {textIn} from '@town-guide/core/text/language';
import {startOf, type Guide} from '@town-guide/core/walk/guide';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {courseLink} from '../../parts/course/courseLink';
import {ShareSheet} from '../../parts/handoff/ShareSheet';
import {useHandoff} from '../../parts/handoff/useHandoff';
import {useLanguage, useServices} from '../../state/hooks';
import {colors, radii, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import type {Action} from '../../ui/Banner';
import {Icon, type IconName} from '../../ui/Icon';
import {showToast} from '../../ui/Toasts';
import {Touchable} from '../../ui/Touchable';

function ActionTile({icon, label, onPress}: Action & {icon: IconName}) {
  const minWidth = 80 * useTextScale();
  return (
    <Touchable onPress={onPress} style={[styles.tile, {minWidth}]}>
      <Icon name={icon} color={colors.accentText} />
      <AppText variant="caption" color="title" bold center>
        {label}
      </AppText>
    </Touchable>
  );
}

export function CourseActions({guide: {course, route, stops}}: {guide: Guide}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {exportFile} = useServices();
  const {directions} = useHandoff();
  const [sharing, setSharing] = useState(false);
  const spots = stops.map(stop => stop.spot);
  const start = startOf(course, spots);
  const name = textIn(language, course, 'name');
  const body = textIn(language, course, 'body');

  function exportGpx() {
    const named = spots.map(spot => ({
      ...spot,
      name: textIn(language, spot, 'name'),
    }));
    const text = courseToGpx({...course, name, body}, named);
    exportFile({
      name: gpxFileName(name),
      mediaType: GPX_MEDIA_TYPE,
      text,
    }).catch(() => showToast(t('courses.gpxFailed'), 'error'));
  }
  return (
    <View style={styles.tiles}>
      {start && (
        <ActionTile
          icon="navigate-outline"
          label={t('courses.directions')}
          onPress={() => directions(start)}
        />
      )}
      <ActionTile
        icon="share-social-outline"
        label={t('handoff.share')}
        onPress={() => setSharing(true)}
      />
      {route && (
        <ActionTile
          icon="download-outline"
          label={t('courses.gpx')}
          onPress={exportGpx}
        />
      )}
      {sharing && (
        <ShareSheet
          item={{title: name, summary: body, link: courseLink(course.id)}}
          onClose={() => setSharing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
});
