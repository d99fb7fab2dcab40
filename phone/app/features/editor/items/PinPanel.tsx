import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import {TextEntry} from '../form/TextEntry';
import {useFormTools} from '../form/tools';
import {randomPin, type PinDraft} from './pin';

export function PinPanel() {
  const {t} = useTranslation();
  const {isNew} = useFormTools();
  const {control, setValue} = useFormContext<PinDraft>();
  const pin = useWatch({control, name: 'staffPin'});
  return (
    <Panel>
      <TextEntry
        control={control}
        name="staffPin"
        label={t('editorForm.pin.label')}
        hint={t(isNew ? 'editorForm.pin.hint' : 'editorForm.pin.keepHint')}
        placeholder={isNew ? undefined : t('editorForm.pin.unchanged')}
        inputMode="numeric"
      />
      {!isNew && pin.trim() !== '' && (
        <Banner icon="warning-outline" message={t('editorForm.pin.oldOne')} />
      )}
      <Button
        look="plain"
        icon="shuffle-outline"
        label={t('editorForm.pin.propose')}
        onPress={() =>
          setValue('staffPin', randomPin(), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </Panel>
  );
}
