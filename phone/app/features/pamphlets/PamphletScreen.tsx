import type {Pamphlet} from '@town-guide/core/schemas/pamphlet';
import {textIn} from '@town-guide/core/text/language';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../config/routes';
import {WithItem} from '../../parts/WithItem';
import {
  useAppDispatch,
  useAppSelector,
  useLanguage,
  useServices,
} from '../../state/hooks';
import {selectPamphletCopy} from '../../state/pamphlets/selectors';
import {pamphletClosed, pamphletOpened} from '../../state/pamphlets/slices';
import {Banner} from '../../ui/Banner';
import {Screen} from '../../ui/Screen';
import {DownloadState} from './DownloadState';
import {PdfView} from './PdfView';
import {SaveControl} from './SaveControl';

export function PamphletScreen({route}: ScreenProps<'Pamphlet'>) {
  return (
    <WithItem kind="pamphlets" id={route.params.id}>
      {pamphlet => <Reader pamphlet={pamphlet} />}
    </WithItem>
  );
}

function Reader({pamphlet}: {pamphlet: Pamphlet}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const title = textIn(useLanguage(), pamphlet, 'title');
  const copy = useAppSelector(state => selectPamphletCopy(state, pamphlet));
  const {id} = pamphlet;
  const {name, readableName} = copy;
  useEffect(() => {
    dispatch(pamphletOpened(id));
    return () => void dispatch(pamphletClosed(id));
  }, [dispatch, id]);

  return (
    <Screen
      title={title}
      footer={<SaveControl pamphlet={pamphlet} copy={copy} />}>
      {readableName && readableName !== name && (
        <Banner message={t('pamphlets.older')} />
      )}
      {readableName ? (
        <HeldPdf key={readableName} name={readableName} title={title} />
      ) : (
        <DownloadState pamphlet={pamphlet} copy={copy} />
      )}
    </Screen>
  );
}

function HeldPdf({name, title}: {name: string; title: string}) {
  const {pdfFiles, reportError} = useServices();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const opening = pdfFiles.open(name);
    opening.then(file => setUri(file.uri), reportError);
    return () => void opening.then(file => file.release(), reportError);
  }, [name, pdfFiles, reportError]);
  return uri && <PdfView uri={uri} title={title} />;
}
