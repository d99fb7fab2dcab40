import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';

type Props = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** In place of `Alert.alert`, which does nothing in the browser. */
export function ConfirmSheet(props: Props) {
  const {t} = useTranslation();
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      {props.message && <AppText>{props.message}</AppText>}
      {props.children}
      <Button
        label={props.confirmLabel}
        look={props.destructive ? 'danger' : 'main'}
        busy={props.busy}
        onPress={props.onConfirm}
      />
      <Button
        label={props.cancelLabel ?? t('common.cancel')}
        look="plain"
        onPress={props.onCancel}
      />
    </Sheet>
  );
}
