import {createContext, use, useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {ConfirmSheet} from '../../../ui/ConfirmSheet';
import {Sheet} from '../../../ui/Sheet';

export type Question = {
  title: string;
  message?: string;
  details?: ReactNode;
  /** Left out when the only answer is no. */
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
};
export type Ask = (question: Question) => Promise<boolean>;
type Asked = Question & {resolve: (yes: boolean) => void};

const AskContext = createContext<Ask>(async () => false);

/** Asks in a sheet, and resolves with the answer. */
export const useAsk = () => use(AskContext);

export function Questions({children}: {children: ReactNode}) {
  const [asked, setAsked] = useState<Asked | null>(null);
  const ask = useCallback<Ask>(
    question => new Promise(resolve => setAsked({...question, resolve})),
    [],
  );
  function answer(yes: boolean) {
    setAsked(null);
    asked?.resolve(yes);
  }
  return (
    <AskContext value={ask}>
      {children}
      {asked && <QuestionSheet {...asked} resolve={answer} />}
    </AskContext>
  );
}

function QuestionSheet({details, confirmLabel, resolve, ...words}: Asked) {
  const {t} = useTranslation();
  const decline = () => resolve(false);
  return confirmLabel ? (
    <ConfirmSheet
      {...words}
      confirmLabel={confirmLabel}
      onConfirm={() => resolve(true)}
      onCancel={decline}>
      {details}
    </ConfirmSheet>
  ) : (
    <Sheet title={words.title} onClose={decline}>
      <AppText>{words.message}</AppText>
      {details}
      <Button label={t('editor.understood')} look="plain" onPress={decline} />
    </Sheet>
  );
}
