import {noticeInputSchema, type Notice} from '@town-guide/core/schemas/notice';
import type {Town} from '@town-guide/core/schemas/town';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Panel} from '../../../ui/Card';
import {DateEntry} from '../form/DateEntry';
import {englishDraft, englishInput} from '../form/english';
import {EnglishPanel} from '../form/EnglishPanel';
import {HeadingEntry} from '../form/HeadingEntry';
import {LinkEntry} from '../form/LinkEntry';
import {readDay, today, type FormModel} from '../form/model';
import {TextEntry} from '../form/TextEntry';

const toDraft = (notice: Notice | null, town: Town) => ({
  title: notice?.title ?? '',
  body: notice?.body ?? '',
  date: notice?.date ?? today(town),
  linkType: notice?.linkType ?? 'none',
  linkId: notice?.linkId ?? '',
  en: englishDraft(notice),
});
type NoticeDraft = ReturnType<typeof toDraft>;

export const noticeModel: FormModel<Notice, NoticeDraft> = {
  schema: noticeInputSchema,
  toDraft,
  toInput: (draft, reading) => ({
    ...draft,
    date: readDay('date', draft.date, reading),
    en: englishInput(draft.en),
  }),
};

export function NoticeFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<NoticeDraft>();
  const labels = {title: t('editorForm.title'), body: t('editorForm.text')};
  return (
    <>
      <Panel>
        <HeadingEntry name="title" />
        <TextEntry
          control={control}
          name="body"
          label={labels.body}
          multiline
        />
        <DateEntry
          control={control}
          name="date"
          label={t('editorForm.notice.date')}
          hint={t('editorForm.notice.dateHint')}
        />
        <LinkEntry />
      </Panel>
      <EnglishPanel labels={labels} />
    </>
  );
}
