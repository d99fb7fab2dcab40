import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../ui/Banner';
import {Panel} from '../../../ui/Card';
import {ChipsEntry} from '../form/ChipsEntry';
import {EnglishPanel} from '../form/EnglishPanel';
import {HeadingEntry} from '../form/HeadingEntry';
import {LinkEntry} from '../form/LinkEntry';
import {SwitchEntry} from '../form/SwitchEntry';
import {TextEntry} from '../form/TextEntry';
import {useFormTools} from '../form/tools';
import {PositionEntry} from '../position/PositionEntry';
import type {PushDraft} from './pushModel';

export function PushFields() {
  const {t} = useTranslation();
  const {town} = useFormTools();
  const {control} = useFormContext<PushDraft>();
  const fenced = useWatch({control, name: 'fenced'});
  const labels = {title: t('editorForm.title'), body: t('editorForm.text')};
  const audiences = [
    ['topic', town.topics],
    ['area', town.areas],
  ] as const;
  return (
    <>
      <Banner icon="time-outline" message={t('editorForm.push.late')} />
      <Panel>
        <HeadingEntry name="title" />
        <TextEntry
          control={control}
          name="body"
          label={labels.body}
          multiline
        />
        <LinkEntry
          objection={item =>
            item.published ? undefined : t('editorForm.push.publishFirst')
          }
        />
      </Panel>
      <Panel title={t('editorForm.push.audience')}>
        {audiences.map(
          ([name, choices]) =>
            choices.length > 0 && (
              <ChipsEntry
                key={name}
                control={control}
                name={name}
                label={t(`editorForm.push.${name}`)}
                hint={t(`editorForm.push.${name}Hint`)}
                options={['', ...choices.map(choice => choice.name)]}
                labelOf={option => option || t('editorForm.push.everyone')}
              />
            ),
        )}
        <SwitchEntry
          control={control}
          name="fenced"
          label={t('editorForm.push.fenced')}
          hint={t('editorForm.push.fencedHint')}
        />
        {fenced && (
          <>
            <PositionEntry />
            <TextEntry
              control={control}
              name="radiusM"
              label={t('editorForm.push.radius')}
              inputMode="numeric"
            />
          </>
        )}
      </Panel>
      <EnglishPanel labels={labels} />
    </>
  );
}
