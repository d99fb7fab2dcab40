import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import {Picture} from '../../../ui/Picture';
import {EntryFrame} from '../form/EntryFrame';
import {OrderedRows} from '../form/OrderedRows';
import {useEntry} from '../form/tools';
import {UploadRows} from './UploadRows';
import {useUploads} from './useUploads';

export type PicturesDraft = {pictures: string[]};

export function PicturesPanel({
  title,
  most = 1,
}: {
  title: string;
  most?: number;
}) {
  const {t} = useTranslation();
  const {control, getValues} = useFormContext<PicturesDraft>();
  const entry = useEntry<PicturesDraft, string[]>({
    control,
    name: 'pictures',
    label: title,
  });
  const several = most > 1;
  const sending = useUploads('picture', ({url}) =>
    entry.change(several ? [...getValues('pictures'), url] : [url]),
  );
  const room =
    most - sending.uploads.length - (several ? entry.value.length : 0);
  const action = several
    ? 'addSeveral'
    : entry.value.length > 0
      ? 'replace'
      : 'addOne';

  const describe = (url: string, index: number) => ({
    lead: <Picture url={url} size="list" style={styles.picture} />,
    name: several
      ? t('editorForm.pictures.numbered', {number: index + 1})
      : title,
    note: several && index === 0 ? t('editorForm.pictures.first') : undefined,
  });

  return (
    <Panel title={title}>
      <EntryFrame hint={t('editorForm.pictures.hint')} entry={entry}>
        <OrderedRows
          values={entry.value}
          describe={describe}
          onChange={entry.change}
        />
        <UploadRows {...sending} />
        <Button
          look="plain"
          icon="image-outline"
          label={t(`editorForm.pictures.${action}`)}
          disabled={room < 1}
          onPress={() => sending.pick(room)}
        />
      </EntryFrame>
    </Panel>
  );
}

const styles = StyleSheet.create({
  picture: {width: 76, height: 57, borderRadius: radii.picture},
});
