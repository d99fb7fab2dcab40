import {get, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../ui/Banner';
import {FailureBanner} from '../shared/FailureBanner';
import {useFormTools} from './tools';
import type {Snag} from './useDraftForm';

export function SnagBanner({snag}: {snag: Snag}) {
  const {t} = useTranslation();
  const {labels} = useFormTools();
  const {errors} = useFormState();
  const listed = (names: (string | undefined)[]) =>
    [...new Set(names)].filter(Boolean).join(t('editor.comma'));

  switch (snag.kind) {
    case 'fields': {
      // A complaint about a field that is not on the screen can only be told here.
      const fields = listed(
        Object.entries(snag.complaints)
          .filter(([field]) => get(errors, field))
          .map(
            ([field, message]) => labels.get(field) ?? `${field} (${message})`,
          ),
      );
      return (
        <FailureBanner
          failure={
            fields ? {message: t('editorForm.snags.fields', {fields})} : null
          }
        />
      );
    }
    case 'merged': {
      const fields = listed(snag.clashes.map(field => labels.get(field)));
      return (
        <Banner
          message={
            fields
              ? t('editorForm.snags.clashed', {fields})
              : t('editorForm.snags.merged')
          }
        />
      );
    }
    case 'uploads':
      return <Banner message={t('editorForm.snags.uploads')} />;
    default:
      return (
        <FailureBanner
          failure={{message: t(`editorForm.snags.${snag.kind}`)}}
          action={{
            label: t(`editorForm.snags.${snag.kind}Way`),
            onPress: snag.resolve,
          }}
        />
      );
  }
}
