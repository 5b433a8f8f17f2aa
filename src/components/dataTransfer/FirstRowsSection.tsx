import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportedRecord } from '../../domain/import/importedRecords';
import { formatPhoneNumber } from '../../domain/phone';
import { joinText } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import type { ImportPreview } from '../../services/import/importPreview';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface FirstRowsSectionProps {
  preview: ImportPreview;
}

interface RecordDescription {
  details: (string | null)[];
  price: string | null;
}

const ROW_COUNT = 5;

export function FirstRowsSection({
  preview: { records, newRecords },
}: FirstRowsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();

  function describeRecord(record: ImportedRecord): RecordDescription {
    if ('phone' in record)
      return { details: [formatPhoneNumber(record.phone), record.address], price: null };
    if ('sku' in record) {
      const stock = t('dataTransfer.import.stock', { quantity: formatQuantity(record.stockMilli) });
      const cost = t('dataTransfer.import.cost', {
        amount: formatMoney(record.purchasePriceMinor),
      });
      return { details: [record.sku, stock, cost], price: formatMoney(record.salePriceMinor) };
    }
    const category = record.category && t(`labels.applianceCategory.${record.category}`);
    return { details: [category], price: formatMoney(record.priceMinor) };
  }

  function renderRecord(record: ImportedRecord, index: number): ReactElement {
    const { details, price } = describeRecord(record);
    const isNew = newRecords.has(record);
    return (
      <ListRow
        key={index}
        leading={
          isNew ? (
            <Icon name="plus-circle-outline" size={22} color="success" />
          ) : (
            <Icon name="check" size={22} color="textSecondary" />
          )
        }
        title={record.name}
        subtitle={joinText([!isNew && t('dataTransfer.import.status.present'), ...details], ' · ')}
        value={price}
      />
    );
  }

  if (records.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('dataTransfer.import.firstRows')} />
      <RowGroup>{records.slice(0, ROW_COUNT).map(renderRecord)}</RowGroup>
    </>
  );
}
