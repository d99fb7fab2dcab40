import {nanoid} from '@reduxjs/toolkit';
import {
  pushInputSchema,
  type Push,
  type PushInput,
} from '@town-guide/core/schemas/push';
import {linkedKinds} from '@town-guide/core/schemas/linkedKinds';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../config/routes';
import {showToast} from '../../../ui/Toasts';
import {FormScreen} from '../form/FormScreen';
import {isSame} from '../form/model';
import {useDesk} from '../session/desk';
import {pathOf} from '../session/queries';
import {Facts} from '../shared/Facts';
import {nameOf, type Item} from '../shared/itemSearch';
import {useAsk} from '../shared/Questions';
import {PushFields} from './PushFields';
import {pushModel} from './pushModel';

export function PushScreen({navigation}: ScreenProps<'EditorPush'>) {
  const {t} = useTranslation();
  const desk = useDesk();
  const ask = useAsk();
  // The server sends an id once, so trying again after a lost answer is safe.
  const [id] = useState(() => nanoid());

  async function targetOf({linkType, linkId}: PushInput) {
    if (linkType === 'none' || linkType === 'url' || !linkId) {
      return linkId ?? '';
    }
    return nameOf(
      await desk.call<Item>({url: pathOf(linkedKinds[linkType], linkId)}),
    );
  }

  function factsOf(
    {title, body, topic, area, geofence}: PushInput,
    target: string,
  ): [string, string][] {
    const limits = [
      topic && `${t('editorForm.push.topic')}: ${topic}`,
      area && `${t('editorForm.push.area')}: ${area}`,
      geofence &&
        t('editorForm.push.within', {
          meters: geofence.radiusM,
          place: `${geofence.lat}, ${geofence.lng}`,
        }),
    ];
    return [
      [t('editorForm.title'), title],
      [t('editorForm.text'), body],
      [t('editorForm.link.target'), target],
      [
        t('editorForm.push.audience'),
        limits.filter(Boolean).join('\n') || t('editorForm.push.everyone'),
      ],
    ];
  }

  async function send({input}: {input: object}) {
    const push = pushInputSchema.parse({...input, id});
    const agreed = await ask({
      title: t('editorForm.push.confirmTitle'),
      message: t('editorForm.push.confirm'),
      details: <Facts facts={factsOf(push, await targetOf(push))} />,
      confirmLabel: t('editorForm.push.sendNow'),
    });
    if (!agreed) {
      return false;
    }
    const sent = await desk.call<Push>({
      method: 'POST',
      url: '/editor/pushes',
      data: push,
    });
    if (isSame(pushInputSchema.parse(sent), push)) {
      showToast(t('editorForm.push.sent'));
    } else {
      await ask({
        title: t('editorForm.push.sentBeforeTitle'),
        message: t('editorForm.push.sentBefore'),
        details: <Facts facts={factsOf(sent, await targetOf(sent))} />,
      });
    }
    return true;
  }

  return (
    <FormScreen
      title={t('editorForm.push.title')}
      model={pushModel}
      buttons={() => [{label: t('editorForm.push.send'), send}]}
      onSaved={() => navigation.popTo('Editor')}>
      <PushFields />
    </FormScreen>
  );
}
