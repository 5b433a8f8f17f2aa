import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { describeMissingFields } from '../../services/import/importMessages';
import type { ImportPreview } from '../../services/import/importPreview';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

interface ImportCountsProps {
  preview: ImportPreview;
}

interface CountProps {
  label: string;
  count: number;
  color: ColorName;
}

function Count({ label, count, color }: CountProps): ReactElement {
  const { formatCount } = useFormat();
  return (
    <View accessible role="group" aria-label={`${label}: ${count}`} style={styles.count}>
      <AppText variant="title" color={count > 0 ? color : 'textSecondary'}>
        {formatCount(count)}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** Counts the rows by outcome, or says why none can be read. */
export function ImportCounts({ preview }: ImportCountsProps): ReactElement {
  const { t } = useTranslation();
  const { rowCount, missingFields, records, newRecords, errors } = preview;

  if (rowCount === 0)
    return <Notice tone="warning" icon="alert-outline" message={t('dataTransfer.import.noRows')} />;
  if (missingFields.length > 0)
    return (
      <Notice
        tone="warning"
        icon="alert-outline"
        message={describeMissingFields(t, missingFields)}
      />
    );
  return (
    <Card>
      <Row wrap>
        <Count
          label={t('dataTransfer.import.status.new')}
          count={newRecords.size}
          color="success"
        />
        <Count
          label={t('dataTransfer.import.status.present')}
          count={records.length - newRecords.size}
          color="text"
        />
        <Count
          label={t('dataTransfer.import.status.invalid')}
          count={errors.length}
          color="danger"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: 76, alignItems: 'center' },
});
