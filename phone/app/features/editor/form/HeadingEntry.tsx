import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextEntry} from './TextEntry';

type Heading = 'name' | 'title';

/** The required first field of every item. */
export function HeadingEntry({name}: {name: Heading}) {
  const {t} = useTranslation();
  const {control} = useFormContext<Record<Heading, string>>();
  return (
    <TextEntry
      control={control}
      name={name}
      label={t(`editorForm.${name}`)}
      required
    />
  );
}
