import {
  pamphletInputSchema,
  type Pamphlet,
} from '@town-guide/core/schemas/pamphlet';
import {formatBytes} from '@town-guide/core/pamphlets/pdfFile';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import {englishDraft, englishInput} from '../form/english';
import {EnglishPanel} from '../form/EnglishPanel';
import {HeadingEntry} from '../form/HeadingEntry';
import {EntryFrame} from '../form/EntryFrame';
import type {FormModel} from '../form/model';
import {useEntry} from '../form/tools';
import {PicturesPanel} from '../uploads/PicturesPanel';
import {UploadRows} from '../uploads/UploadRows';
import {useUploads} from '../uploads/useUploads';

const toDraft = (pamphlet: Pamphlet | null) => ({
  title: pamphlet?.title ?? '',
  pdf: {pdfUrl: pamphlet?.pdfUrl ?? '', sizeBytes: pamphlet?.sizeBytes ?? 0},
  pictures: pamphlet?.coverUrl ? [pamphlet.coverUrl] : [],
  en: englishDraft(pamphlet),
});
type PamphletDraft = ReturnType<typeof toDraft>;

export const pamphletModel: FormModel<Pamphlet, PamphletDraft> = {
  schema: pamphletInputSchema,
  renamed: {pdfUrl: 'pdf', coverUrl: 'pictures'},
  toDraft,
  toInput({title, pdf, pictures, en}, {complain}) {
    if (!pdf.pdfUrl) {
      complain('pdf', 'pdf');
    }
    return {title, ...pdf, coverUrl: pictures[0] ?? null, en: englishInput(en)};
  },
};

function PdfPanel() {
  const {t} = useTranslation();
  const {control} = useFormContext<PamphletDraft>();
  const label = t('editorForm.pamphlet.pdf');
  const entry = useEntry<PamphletDraft, PamphletDraft['pdf']>({
    control,
    name: 'pdf',
    label,
  });
  const sending = useUploads('pdf', ({url, sizeBytes}) =>
    entry.change({pdfUrl: url, sizeBytes}),
  );
  const {pdfUrl, sizeBytes} = entry.value;
  return (
    <Panel title={label}>
      <EntryFrame hint={t('editorForm.pamphlet.pdfHint')} entry={entry}>
        {pdfUrl !== '' && (
          <Banner
            tone="good"
            icon="document-text-outline"
            message={t('editorForm.pamphlet.attached', {
              size: formatBytes(sizeBytes),
            })}
          />
        )}
        <UploadRows {...sending} />
        <Button
          look="plain"
          icon="document-outline"
          label={t(
            pdfUrl
              ? 'editorForm.pamphlet.replace'
              : 'editorForm.pamphlet.choose',
          )}
          disabled={sending.uploads.length > 0}
          onPress={() => sending.pick(1)}
        />
      </EntryFrame>
    </Panel>
  );
}

export function PamphletFields() {
  const {t} = useTranslation();
  const labels = {title: t('editorForm.title')};
  return (
    <>
      <Panel>
        <HeadingEntry name="title" />
      </Panel>
      <PdfPanel />
      <PicturesPanel title={t('editorForm.pamphlet.cover')} />
      <EnglishPanel labels={labels} />
    </>
  );
}
