import {linkTypes, type ContentLink} from '@town-guide/core/schemas/fields';
import {linkedKinds} from '@town-guide/core/schemas/linkedKinds';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Item} from '../shared/itemSearch';
import {ChipsEntry} from './ChipsEntry';
import {ItemEntry} from './ItemEntry';
import {linkKeyboard, TextEntry} from './TextEntry';

export type LinkDraft = {linkType: ContentLink['linkType']; linkId: string};

const options = ['none' as const, ...linkTypes.filter(type => type !== 'none')];

export function LinkEntry({
  objection,
}: {
  objection?: (item: Item) => string | undefined;
}) {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<LinkDraft>();
  const type = useWatch({control, name: 'linkType'});
  return (
    <>
      <ChipsEntry
        control={control}
        name="linkType"
        label={t('editorForm.link.type')}
        options={options}
        labelOf={option => t(`editorForm.link.types.${option}`)}
        onChanged={() => setValue('linkId', '', {shouldDirty: true})}
      />
      {type === 'url' && (
        <TextEntry
          control={control}
          name="linkId"
          label={t('editorForm.link.address')}
          {...linkKeyboard}
        />
      )}
      {type !== 'url' && type !== 'none' && (
        <ItemEntry
          control={control}
          name="linkId"
          label={t('editorForm.link.target')}
          kind={linkedKinds[type]}
          objection={objection}
        />
      )}
    </>
  );
}
