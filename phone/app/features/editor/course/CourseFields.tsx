import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Panel} from '../../../ui/Card';
import {EnglishPanel} from '../form/EnglishPanel';
import {HeadingEntry} from '../form/HeadingEntry';
import {TextEntry} from '../form/TextEntry';
import {PicturesPanel} from '../uploads/PicturesPanel';
import type {CourseDraft} from './courseModel';
import {RoutePanel} from './RoutePanel';
import {StopsPanel} from './StopsPanel';

export function CourseFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<CourseDraft>();
  const labels = {
    name: t('editorForm.name'),
    body: t('editorForm.description'),
  };
  return (
    <>
      <Panel>
        <HeadingEntry name="name" />
        <TextEntry
          control={control}
          name="body"
          label={labels.body}
          multiline
        />
      </Panel>
      <RoutePanel />
      <StopsPanel />
      <PicturesPanel title={t('editorForm.pictures.one')} />
      <EnglishPanel labels={labels} />
    </>
  );
}
