import {Screen} from '../../ui/Screen';

export function CoursesScreen() {
  return <Screen title="Courses">{null}</Screen>;
}
