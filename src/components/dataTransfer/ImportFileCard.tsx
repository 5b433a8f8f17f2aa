import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DraftChange, ImportDraft } from '../../hooks/dataTransfer/useImportDraft';
import { TEXT_ENCODINGS } from '../../services/import/textEncoding';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { OptionPickerRow } from './OptionPickerRow';

interface ImportFileCardProps {
  draft: ImportDraft;
  disabled: boolean;
  onChange: (change: DraftChange) => void;
}

export function ImportFileCard({
  draft: { fileName, file, preview },
  disabled,
  onChange,
}: ImportFileCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="file-table-outline" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{fileName}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('dataTransfer.import.rowCount', { count: preview.rowCount })}
          </AppText>
        </View>
      </Row>
      {file.tables.length > 1 && (
        <OptionPickerRow
          label={t('dataTransfer.import.sheet')}
          options={file.tables.map(({ sheetName }, index) => ({
            value: index,
            label: sheetName ?? '',
          }))}
          value={file.tables.indexOf(file.table)}
          disabled={disabled}
          onChange={(index) => onChange({ table: file.tables[index] ?? file.table })}
        />
      )}
      {file.encoding !== null && (
        <OptionPickerRow
          label={t('dataTransfer.import.encoding')}
          hint={t('dataTransfer.import.encodingHint')}
          options={TEXT_ENCODINGS.map((encoding) => ({ value: encoding, label: encoding }))}
          value={file.encoding}
          disabled={disabled}
          onChange={(encoding) => onChange({ encoding })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
