import {
  importFields,
  type ImportField,
  type SpotImportReport,
} from '@town-guide/core/schemas/imports';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import {LinkRow} from '../../../ui/Row';
import {ChoiceSheet} from '../shared/ChoiceSheet';

const SAMPLE_LENGTH = 30;

type Props = Pick<SpotImportReport, 'columns' | 'mapping'> & {
  onChoose: (field: ImportField, column: string | null) => void;
};

export function ColumnsPanel({columns, mapping, onChoose}: Props) {
  const {t} = useTranslation();
  const [showAll, setShowAll] = useState(false);
  const [choosing, setChoosing] = useState<ImportField | null>(null);
  const unused = t('editorImport.unused');

  function sourceOf(field: ImportField) {
    const column = columns.find(({name}) => name === mapping[field]);
    return column
      ? [column.name, [...column.sample].slice(0, SAMPLE_LENGTH).join('')]
          .filter(Boolean)
          .join(' · ')
      : unused;
  }

  return (
    <Panel title={t('editorImport.columns')}>
      <AppText variant="caption">{t('editorImport.columnsHint')}</AppText>
      <View>
        {importFields
          .filter(field => showAll || field === 'name' || mapping[field])
          .map(field => (
            <LinkRow
              key={field}
              label={t(`editorImport.fields.${field}`)}
              detail={sourceOf(field)}
              onPress={() => setChoosing(field)}
            />
          ))}
      </View>
      {!showAll && (
        <Button
          look="quiet"
          label={t('editorImport.allFields')}
          onPress={() => setShowAll(true)}
        />
      )}
      {choosing && (
        <ChoiceSheet
          title={t('editorImport.columnFor', {
            field: t(`editorImport.fields.${choosing}`),
          })}
          options={choosing === 'name' ? columns : [null, ...columns]}
          describe={column => ({
            label: column?.name ?? unused,
            detail: column?.sample,
            chosen: (column?.name ?? null) === (mapping[choosing] ?? null),
          })}
          onPick={column => onChoose(choosing, column?.name ?? null)}
          onClose={() => setChoosing(null)}
        />
      )}
    </Panel>
  );
}
