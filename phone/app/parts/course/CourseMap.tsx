import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {TownMap} from '../map/TownMap';
import {RouteDrawing, type DrawingProps} from './RouteDrawing';

type Props = Omit<DrawingProps, 'label'> & {
  name: string;
  /** Leaves the map where the user has dragged it. */
  loose?: boolean;
  onUserMove?: () => void;
  /** Controls, over the map or the drawing alike. */
  children?: ReactNode;
  style: StyleProp<ViewStyle>;
};

/** A course on the map, or drawn by itself where there is no map. */
export function CourseMap({
  name,
  loose,
  onUserMove,
  children,
  style,
  ...shown
}: Props) {
  const {t} = useTranslation();
  return (
    <TownMap
      {...shown}
      label={t('courses.map', {name})}
      camera={loose ? null : shown.camera}
      onUserMove={onUserMove}
      style={style}
      fallback={
        <>
          <RouteDrawing {...shown} label={t('courses.drawing', {name})} />
          {children}
        </>
      }>
      {children}
    </TownMap>
  );
}
