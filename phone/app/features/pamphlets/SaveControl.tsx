import {formatBytes} from '@town-guide/core/pamphlets/pdfFile';
import type {Pamphlet} from '@town-guide/core/schemas/pamphlet';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../state/hooks';
import type {PamphletCopy} from '../../state/pamphlets/selectors';
import {pamphletRemoved, pamphletWanted} from '../../state/pamphlets/slices';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';

type Props = {pamphlet: Pamphlet; copy: PamphletCopy};

export function SaveControl({pamphlet: {id, sizeBytes}, copy}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const size = sizeBytes > 0 ? ` (${formatBytes(sizeBytes)})` : '';
  if (!copy.isWanted) {
    return (
      <Button
        icon="download-outline"
        label={t('pamphlets.save') + size}
        onPress={() => dispatch(pamphletWanted(id))}
      />
    );
  }
  const onPress = () => dispatch(pamphletRemoved(id));
  return copy.isSaved ? (
    <Banner
      tone="good"
      icon="checkmark-circle"
      message={t('pamphlets.saved') + size}
      action={{label: t('pamphlets.remove'), onPress}}
    />
  ) : (
    <Banner
      tone="neutral"
      icon="download-outline"
      message={t('pamphlets.pending')}
      action={{label: t('common.cancel'), onPress}}
    />
  );
}
