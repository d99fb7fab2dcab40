import {categories} from '@town-guide/core/schemas/spot';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Panel} from '../../../ui/Card';
import {ChipsEntry} from '../form/ChipsEntry';
import {EnglishPanel} from '../form/EnglishPanel';
import {HeadingEntry} from '../form/HeadingEntry';
import {
  fewLines,
  linkKeyboard,
  phoneKeyboard,
  TextEntry,
  verbatim,
} from '../form/TextEntry';
import {PositionEntry} from '../position/PositionEntry';
import {PicturesPanel} from '../uploads/PicturesPanel';
import {AddressEntry} from './AddressEntry';
import {EventPanel} from './EventPanel';
import {HoursPanel} from './HoursPanel';
import type {SpotDraft} from './spotModel';

const MOST_PICTURES = 20;

export function SpotFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<SpotDraft>();
  const labels = {
    name: t('editorForm.name'),
    summary: t('editorPlace.spot.summary'),
    body: t('editorForm.description'),
    address: t('editorPlace.spot.address'),
    hours: t('editorPlace.hours.text'),
  };
  return (
    <>
      <Panel>
        <HeadingEntry name="name" />
        <TextEntry
          control={control}
          name="reading"
          label={t('editorPlace.spot.reading')}
          hint={t('editorPlace.spot.readingHint')}
        />
        <ChipsEntry
          control={control}
          name="category"
          label={t('editorPlace.spot.category')}
          options={categories}
          labelOf={category => t(`common.categories.${category}`)}
        />
        <TextEntry
          control={control}
          name="summary"
          label={labels.summary}
          hint={t('editorPlace.spot.summaryHint')}
          {...fewLines}
        />
        <TextEntry
          control={control}
          name="body"
          label={labels.body}
          multiline
        />
      </Panel>
      <EventPanel />
      <PicturesPanel
        title={t('editorForm.pictures.several')}
        most={MOST_PICTURES}
      />
      <Panel title={t('editorPlace.spot.where')}>
        <AddressEntry />
        <PositionEntry />
      </Panel>
      <Panel title={t('editorPlace.spot.contact')}>
        <TextEntry
          control={control}
          name="phone"
          label={t('editorPlace.spot.phone')}
          hint={t('editorPlace.spot.phoneHint')}
          {...phoneKeyboard}
        />
        <TextEntry
          control={control}
          name="webUrl"
          label={t('editorPlace.spot.website')}
          {...linkKeyboard}
        />
      </Panel>
      <HoursPanel />
      <Panel title={t('editorPlace.spot.stamp')}>
        <TextEntry
          control={control}
          name="beaconId"
          label={t('editorPlace.spot.beacon')}
          hint={t('editorPlace.spot.beaconHint')}
          {...verbatim}
        />
      </Panel>
      <EnglishPanel labels={labels} />
    </>
  );
}
