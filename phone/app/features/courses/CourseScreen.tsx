import {Screen} from '../../ui/Screen';

export function CourseScreen() {
  return <Screen title="Course">{null}</Screen>;
}
