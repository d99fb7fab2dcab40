import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import type {EnglishDraft} from './english';
import {fewLines, TextEntry} from './TextEntry';

type Field = keyof EnglishDraft;

const shapes: Partial<Record<Field, object>> = {
  summary: fewLines,
  hours: fewLines,
  dataCredit: fewLines,
  body: {multiline: true},
};

/** `labels` names the fields that can have English, as the form above labels them. */
export function EnglishPanel({
  labels,
}: {
  labels: Partial<Record<Field, string>>;
}) {
  const {t} = useTranslation();
  const {control} = useFormContext<{en: EnglishDraft}>();
  const hasText = useWatch({
    control,
    name: 'en',
    compute: (en: EnglishDraft) => Object.values(en).some(Boolean),
  });
  const [open, setOpen] = useState(false);
  if (hasText && !open) {
    setOpen(true);
  }
  return (
    <Panel title={t('editorForm.english.title')}>
      <AppText variant="caption">{t('editorForm.english.hint')}</AppText>
      {open ? (
        (Object.keys(labels) as Field[]).map(field => (
          <TextEntry
            key={field}
            control={control}
            name={`en.${field}`}
            label={t('editorForm.english.label', {label: labels[field]})}
            {...shapes[field]}
          />
        ))
      ) : (
        <Button
          look="plain"
          icon="language-outline"
          label={t('editorForm.english.add')}
          onPress={() => setOpen(true)}
        />
      )}
    </Panel>
  );
}
