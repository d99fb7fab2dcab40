import type {
  SpotImportOptions,
  SpotImportReport,
} from '@town-guide/core/schemas/imports';
import {categories} from '@town-guide/core/schemas/spot';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../config/routes';
import type {Watch} from '../../../services/api/editorUploads';
import type {PickedFile} from '../../../services/pickers/types';
import {AppText} from '../../../ui/AppText';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import {EmptyState} from '../../../ui/EmptyState';
import {SwitchRow} from '../../../ui/Row';
import {showToast} from '../../../ui/Toasts';
import {useDesk} from '../session/desk';
import {EditorFrame} from '../session/EditorFrame';
import {fresh, queries} from '../session/queries';
import {Chips} from '../shared/Chips';
import {LoadedColumn} from '../shared/Loaded';
import {ProblemList} from '../shared/ProblemList';
import {useFileTask} from '../shared/useFileTask';
import {ColumnsPanel} from './ColumnsPanel';
import {PreviewPanel} from './PreviewPanel';

/** The options are those that the report was made with, so what is imported is what was shown. */
type Preview = {
  file: PickedFile;
  options: SpotImportOptions;
  report: SpotImportReport;
};

export function ImportScreen({navigation}: ScreenProps<'EditorImport'>) {
  const {t} = useTranslation();
  const desk = useDesk();
  const me = queries.useMeQuery(undefined, fresh);
  const task = useFileTask();
  const [preview, setPreview] = useState<Preview | null>(null);

  const previewWith =
    (options: SpotImportOptions) => async (file: PickedFile, watch: Watch) =>
      setPreview({
        file,
        options,
        report: await desk.upload.spots(
          file,
          {...options, dryRun: true},
          watch,
        ),
      });
  const chooseFile = () => task.pickAndSend(previewWith({}));

  const run = ({file, options}: Preview) =>
    task.resend(file, async (_, watch) => {
      const {counts} = await desk.upload.spots(file, options, watch);
      desk.changed('items');
      showToast(t('editorImport.done', counts));
      navigation.popTo('EditorList', {kind: 'spots'});
    });

  const changes = preview
    ? preview.report.counts.created + preview.report.counts.updated
    : 0;
  const footer = (
    <>
      {task.status}
      {preview ? (
        <Button
          label={t('editorImport.run', {count: changes})}
          disabled={changes === 0}
          busy={task.sending}
          onPress={() => run(preview)}
        />
      ) : (
        <Button
          icon="document-outline"
          label={t('editorImport.choose')}
          busy={task.sending}
          onPress={chooseFile}
        />
      )}
    </>
  );

  return (
    <EditorFrame title={t('editorImport.title')} footer={footer}>
      <LoadedColumn query={me}>
        {() =>
          preview ? (
            <Review
              {...preview}
              onOtherFile={chooseFile}
              onChange={change =>
                task.resend(
                  preview.file,
                  previewWith({...preview.options, ...change}),
                )
              }
            />
          ) : (
            <EmptyState
              icon="grid-outline"
              title={t('editorImport.intro')}
              hint={t('editorImport.introHint')}
            />
          )
        }
      </LoadedColumn>
    </EditorFrame>
  );
}

type ReviewProps = Preview & {
  onOtherFile: () => void;
  onChange: (change: SpotImportOptions) => void;
};

function Review({file, options, report, onOtherFile, onChange}: ReviewProps) {
  const {t} = useTranslation();
  return (
    <>
      <Banner
        tone="neutral"
        icon="document-outline"
        message={file.name}
        action={{label: t('editorImport.other'), onPress: onOtherFile}}
      />
      {report.mapping.name ? (
        <PreviewPanel {...report} />
      ) : (
        <Banner message={t('editorImport.needName')} />
      )}
      {report.problems.length > 0 && (
        <Panel
          title={t('editorImport.problems', {total: report.problems.length})}>
          <ProblemList problems={report.problems} />
        </Panel>
      )}
      <Panel>
        <SwitchRow
          label={t('editorImport.publish')}
          detail={t('editorImport.publishHint')}
          value={options.publish ?? false}
          onChange={publish => onChange({publish})}
        />
        <AppText variant="detail" color="title" bold>
          {t('editorImport.category')}
        </AppText>
        <Chips
          label={t('editorImport.category')}
          options={categories}
          labelOf={category => t(`common.categories.${category}`)}
          value={options.category}
          onChange={category => onChange({category})}
        />
      </Panel>
      <ColumnsPanel
        {...report}
        onChoose={(field, column) =>
          onChange({map: {...options.map, [field]: column}})
        }
      />
    </>
  );
}
