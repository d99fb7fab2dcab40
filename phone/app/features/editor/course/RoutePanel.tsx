import type {Route} from '@town-guide/core/course/measure';
import type {CourseInput} from '@town-guide/core/schemas/course';
import type {CourseImport} from '@town-guide/core/schemas/courseImport';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import {EntryFrame} from '../form/EntryFrame';
import {TextEntry} from '../form/TextEntry';
import {useEntry} from '../form/tools';
import {MapPreview} from '../position/MapPreview';
import {useDesk} from '../session/desk';
import {ChoiceSheet} from '../shared/ChoiceSheet';
import {ProblemList} from '../shared/ProblemList';
import {SideBySide} from '../shared/SideBySide';
import {useFileTask} from '../shared/useFileTask';
import {routeOf, type CourseDraft} from './courseModel';
import {DrawingSheet} from './DrawingSheet';
import {useRouteDraft} from './useRouteDraft';

export function RoutePanel() {
  const {t} = useTranslation();
  const desk = useDesk();
  const {control, getValues, setValue, formState} =
    useFormContext<CourseDraft>();
  const title = t('editorPlace.course.route');
  const entry = useEntry<CourseDraft, Route>({
    control,
    name: 'route',
    label: title,
  });
  const {setRoute, lines, stopPins, camera} = useRouteDraft();
  const file = useFileTask();
  const [loaded, setLoaded] = useState<CourseImport>({
    courses: [],
    problems: [],
  });
  const [sheet, setSheet] = useState<'drawing' | 'choice' | null>(null);

  function adopt(course: CourseInput) {
    setRoute(routeOf(course), course);
    // What the editor has already written or chosen stands.
    for (const field of ['name', 'body', 'stopSpotIds'] as const) {
      if (getValues(field).length === 0) {
        setValue(field, course[field], {
          shouldDirty: true,
          shouldValidate: formState.isSubmitted,
        });
      }
    }
  }

  const load = () =>
    file.pickAndSend(async (picked, watch) => {
      const read = await desk.upload.route(picked, watch);
      setLoaded(read);
      if (read.courses.length > 1) {
        setSheet('choice');
      } else {
        read.courses.forEach(adopt);
      }
    });

  return (
    <Panel title={title}>
      <EntryFrame hint={t('editorPlace.course.routeHint')} entry={entry}>
        {camera && (
          <MapPreview
            label={t('editorPlace.course.preview')}
            camera={camera}
            lines={lines}
            pins={stopPins.map(pin => ({...pin, label: undefined}))}
          />
        )}
        <SideBySide>
          <Button
            look="plain"
            icon="document-outline"
            label={t('editorPlace.course.load')}
            busy={file.sending}
            onPress={load}
          />
          <Button
            look="plain"
            icon="create-outline"
            label={t('editorPlace.course.draw')}
            onPress={() => setSheet('drawing')}
          />
        </SideBySide>
      </EntryFrame>
      {file.status}
      <ProblemList
        problems={loaded.problems.map(({message}) => ({row: null, message}))}
      />
      <SideBySide narrowest={120}>
        <TextEntry
          control={control}
          name="distanceKm"
          label={t('editorPlace.course.distance')}
          inputMode="decimal"
        />
        <TextEntry
          control={control}
          name="minutes"
          label={t('editorPlace.course.minutes')}
          inputMode="numeric"
        />
      </SideBySide>
      <AppText variant="caption">{t('editorPlace.course.figuresHint')}</AppText>
      {sheet === 'drawing' && <DrawingSheet onClose={() => setSheet(null)} />}
      {sheet === 'choice' && (
        <ChoiceSheet
          title={t('editorPlace.course.which')}
          options={loaded.courses}
          describe={course => ({
            label: course.name,
            detail: t('editor.list.course', {
              km: course.distanceKm,
              count: course.stopSpotIds.length,
            }),
          })}
          onPick={adopt}
          onClose={() => setSheet(null)}
        />
      )}
    </Panel>
  );
}
