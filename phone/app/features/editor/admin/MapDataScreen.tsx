import type {AddressImportReport} from '@town-guide/core/schemas/imports';
import type {Town} from '@town-guide/core/schemas/town';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../ui/AppText';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import {TextField} from '../../../ui/TextField';
import {MapPreview} from '../position/MapPreview';
import {useDesk} from '../session/desk';
import {EditorFrame} from '../session/EditorFrame';
import {fresh, queries} from '../session/queries';
import {LoadedColumn} from '../shared/Loaded';
import {ProblemList} from '../shared/ProblemList';
import {useFileTask} from '../shared/useFileTask';

const Done = ({message}: {message: string}) => (
  <Banner tone="good" icon="checkmark-circle-outline" message={message} />
);

function BaseMapPanel({town: {baseMap, center}}: {town: Town}) {
  const {t} = useTranslation();
  const desk = useDesk();
  const file = useFileTask();
  const [credit, setCredit] = useState('');
  const [features, setFeatures] = useState<number | null>(null);
  const load = () =>
    file.pickAndSend(async (picked, watch) => {
      setFeatures(null);
      setFeatures(
        (await desk.upload.baseMap(picked, credit.trim(), watch)).features,
      );
      desk.changed('town');
    });
  return (
    <Panel title={t('editorAdmin.mapData.baseMap')}>
      <AppText variant="detail">{t('editorAdmin.mapData.baseMapHint')}</AppText>
      {baseMap && center && (
        <MapPreview
          label={t('editorAdmin.mapData.baseMap')}
          camera={{center, zoom: 15}}
        />
      )}
      <TextField
        label={t('editorAdmin.mapData.credit')}
        hint={t('editorAdmin.mapData.creditHint')}
        value={credit}
        onChangeText={setCredit}
      />
      <Button
        look="plain"
        icon="map-outline"
        label={t('editorAdmin.mapData.loadBaseMap')}
        busy={file.sending}
        onPress={load}
      />
      {file.status}
      {features !== null && (
        <Done message={t('editorAdmin.mapData.baseMapLoaded', {features})} />
      )}
    </Panel>
  );
}

function AddressPanel() {
  const {t} = useTranslation();
  const desk = useDesk();
  const file = useFileTask();
  const [report, setReport] = useState<AddressImportReport | null>(null);
  const load = () =>
    file.pickAndSend(async (picked, watch) => {
      setReport(null);
      setReport(await desk.upload.addresses(picked, watch));
    });
  return (
    <Panel title={t('editorAdmin.mapData.addresses')}>
      <AppText variant="detail">
        {t('editorAdmin.mapData.addressesHint')}
      </AppText>
      <Button
        look="plain"
        icon="grid-outline"
        label={t('editorAdmin.mapData.loadAddresses')}
        busy={file.sending}
        onPress={load}
      />
      {file.status}
      {report && (
        <Done
          message={t('editorAdmin.mapData.addressesLoaded', {
            addresses: report.addresses,
          })}
        />
      )}
      {report && <ProblemList problems={report.problems} />}
    </Panel>
  );
}

export function MapDataScreen() {
  const {t} = useTranslation();
  return (
    <EditorFrame title={t('editorAdmin.mapData.title')}>
      <LoadedColumn query={queries.useTownQuery(undefined, fresh)}>
        {town => (
          <>
            <BaseMapPanel town={town} />
            <AddressPanel />
          </>
        )}
      </LoadedColumn>
    </EditorFrame>
  );
}
