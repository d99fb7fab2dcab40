import type {GeocodeAnswer} from '@town-guide/core/schemas/geocode';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {TextEntry} from '../form/TextEntry';
import {isAt} from '../position/positionDraft';
import {usePosition} from '../position/usePosition';
import {useDesk} from '../session/desk';
import {FailureBanner} from '../shared/FailureBanner';
import {useAsk} from '../shared/Questions';
import {useTask} from '../shared/useTask';

export function AddressEntry() {
  const {t} = useTranslation();
  const desk = useDesk();
  const ask = useAsk();
  const task = useTask();
  const {control, getValues} = useFormContext<{address: string}>();
  const {at, moveTo} = usePosition();
  const [answer, setAnswer] = useState<GeocodeAnswer | null>(null);

  async function locate() {
    const address = getValues('address').trim();
    setAnswer(null);
    if (!address) {
      throw new Error(t('editorPlace.geocode.noAddress'));
    }
    const found = await desk.call<GeocodeAnswer>({
      method: 'POST',
      url: '/geocode',
      data: {address},
    });
    const {match} = found;
    setAnswer(found);
    // A pin that someone placed with care is worth more than a district's centre.
    const mayMove =
      !at ||
      !match ||
      match.exactEnoughForStamp ||
      (await ask({
        title: t('editorPlace.geocode.replaceTitle'),
        message: t(`editorPlace.geocode.${match.precision}`, {
          matched: match.matched,
        }),
        confirmLabel: t('editorPlace.geocode.replace'),
      }));
    if (match && mayMove) {
      moveTo(match);
    }
  }

  const match = answer?.match;
  const isAtMatch = match && isAt(at, match);
  return (
    <>
      <TextEntry
        control={control}
        name="address"
        label={t('editorPlace.spot.address')}
      />
      <Button
        look="plain"
        icon="search-outline"
        label={t('editorPlace.geocode.find')}
        busy={task.busy}
        onPress={() => task.run(locate)}
      />
      <FailureBanner failure={task.failure} />
      {answer && !match && (
        <Banner
          message={t(
            answer.tableSize > 0
              ? 'editorPlace.geocode.noMatch'
              : 'editorPlace.geocode.noTable',
          )}
        />
      )}
      {isAtMatch && (
        <Banner
          tone={match.exactEnoughForStamp ? 'good' : 'accent'}
          icon={
            match.exactEnoughForStamp
              ? 'checkmark-circle-outline'
              : 'warning-outline'
          }
          message={[
            t(`editorPlace.geocode.${match.precision}`, {
              matched: match.matched,
            }),
            ...(match.exactEnoughForStamp
              ? []
              : [t('editorPlace.geocode.tooCoarse')]),
          ].join('\n')}
        />
      )}
    </>
  );
}
