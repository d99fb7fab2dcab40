import {nanoid} from '@reduxjs/toolkit';
import {kinds, type Kind} from '@town-guide/core/schemas/content';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../config/routes';
import {GoneScreen} from '../../../parts/GoneScreen';
import {AppText} from '../../../ui/AppText';
import {showToast} from '../../../ui/Toasts';
import {FormScreen} from '../form/FormScreen';
import type {Saving} from '../form/useDraftForm';
import {useDesk} from '../session/desk';
import {pathOf} from '../session/queries';
import type {Item} from '../shared/itemSearch';
import {useAsk} from '../shared/Questions';
import {useRemoval} from '../shared/useRemoval';
import {itemForms, type ItemDraft, type ItemFormParts} from './itemForms';

export function ItemFormScreen({
  route: {params},
  navigation,
}: ScreenProps<'EditorForm'>) {
  const {kind, id} = params;
  return kinds.includes(kind) ? (
    <ItemForm
      key={pathOf(kind, id)}
      kind={kind}
      id={id}
      onSaved={() => navigation.popTo('EditorList', {kind})}
    />
  ) : (
    <GoneScreen />
  );
}

function ItemForm({
  kind,
  id,
  onSaved,
}: {
  kind: Kind;
  id?: string;
  onSaved: () => void;
}) {
  const {t} = useTranslation();
  const desk = useDesk();
  const ask = useAsk();
  const {confirmUnpublishing} = useRemoval();
  const {model, Fields}: ItemFormParts<Item> = itemForms[kind];

  // With it, saving a new item again after a lost answer makes no duplicate.
  const [creationKey] = useState(() => nanoid());

  const confirmPin = (pin: string, isChange: boolean) =>
    ask({
      title: t('editorForm.pin.noteTitle'),
      message: [
        t('editorForm.pin.note'),
        ...(isChange ? [t('editorForm.pin.oldOne')] : []),
      ].join('\n'),
      details: (
        <AppText variant="display" center selectable>
          {pin}
        </AppText>
      ),
      confirmLabel: t('editorForm.pin.noted'),
    });

  async function save(
    {input, draft, stored}: Saving<Item, ItemDraft>,
    published: boolean,
  ) {
    const pin = String(draft.staffPin ?? '').trim();
    if (
      stored?.published &&
      !published &&
      !(await confirmUnpublishing(kind, stored))
    ) {
      return false;
    }
    if (pin && !(await confirmPin(pin, stored !== null))) {
      return false;
    }
    await desk.call({
      method: stored ? 'PUT' : 'POST',
      url: pathOf(kind, stored?.id),
      data: {...input, published},
      headers: stored ? {} : {'Idempotency-Key': creationKey},
    });
    desk.changed({type: 'items', id: kind});
    showToast(
      t(published ? 'editorForm.savedPublished' : 'editorForm.savedDraft'),
    );
    return true;
  }

  return (
    <FormScreen
      title={id ? t(`editor.edit.${kind}`) : t(`editor.new.${kind}`)}
      model={model}
      path={id && pathOf(kind, id)}
      onSaved={onSaved}
      buttons={stored => [
        {
          label: t(
            stored?.published ? 'editor.unpublish' : 'editorForm.saveDraft',
          ),
          send: saving => save(saving, false),
        },
        {
          label: t(
            stored?.published ? 'editorForm.save' : 'editorForm.publish',
          ),
          send: saving => save(saving, true),
        },
      ]}>
      <Fields />
    </FormScreen>
  );
}
