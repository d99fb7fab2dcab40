import {useNavigation} from '@react-navigation/native';
import type {Course} from '@town-guide/core/schemas/course';
import {textIn} from '@town-guide/core/text/language';
import {StyleSheet, View} from 'react-native';
import {CategoryStandIn} from '../../parts/spot/SpotPicture';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectStopSpots} from '../../state/walk/selectors';
import {colors, radii, shadows, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Picture} from '../../ui/Picture';
import {Touchable} from '../../ui/Touchable';
import {CourseFacts} from './CourseFacts';

export function CourseCard({course}: {course: Course}) {
  const navigation = useNavigation();
  const language = useLanguage();
  const stopPicture = useAppSelector(
    state => selectStopSpots(state, course).flatMap(spot => spot.imageUrls)[0],
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Course', {id: course.id})}
      style={styles.card}>
      <Picture
        url={course.imageUrl ?? stopPicture}
        size="full"
        style={styles.picture}
        standIn={<CategoryStandIn category="sightseeing" large />}
      />
      <View style={styles.words}>
        <AppText variant="heading" numberOfLines={3}>
          {textIn(language, course, 'name')}
        </AppText>
        <CourseFacts course={course} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  picture: {
    aspectRatio: 2.5,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  words: {gap: space.s, padding: space.m},
});
