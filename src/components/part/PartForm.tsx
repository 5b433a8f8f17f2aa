import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Part } from '../../domain/records';
import { usePartForm } from '../../hooks/part/usePartForm';
import { Card } from '../ui/Card';
import { AmountField } from '../ui/form/AmountField';
import { FieldRow } from '../ui/form/FieldRow';
import { FormScreen } from '../ui/form/FormScreen';
import { IdentifierField } from '../ui/form/IdentifierField';
import { QuantityField } from '../ui/form/QuantityField';
import { TextField } from '../ui/form/TextField';
import { Notice } from '../ui/Notice';

interface PartFormProps {
  /** Null creates a part. */
  part: Part | null;
  initialName?: string;
}

export function PartForm({ part, initialName = '' }: PartFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = usePartForm(part, initialName, navigation.goBack);

  return (
    <FormScreen form={form} title={part ? t('parts.editor.editTitle') : t('parts.new')}>
      {part?.deleted && (
        <Notice tone="danger" icon="delete-outline" title={t('parts.card.deletedTitle')} />
      )}
      <Card>
        <TextField name="name" label={t('labels.field.name')} autoFocus={part === null} />
        <IdentifierField name="sku" label={t('parts.field.sku')} />
        <TextField
          name="category"
          label={t('parts.field.category')}
          placeholder={t('parts.field.categoryPlaceholder')}
        />
      </Card>
      <Card title={t('parts.editor.prices')}>
        <FieldRow>
          <AmountField
            name="purchasePriceMinor"
            label={t('parts.field.purchasePrice')}
            placeholder="0"
          />
          <AmountField name="salePriceMinor" label={t('parts.field.salePrice')} placeholder="0" />
        </FieldRow>
      </Card>
      <Card title={t('parts.editor.stock')}>
        <FieldRow>
          {part === null && (
            <QuantityField
              canStepToZero
              name="openingStockMilli"
              label={t('parts.field.openingStock')}
              hint={t('parts.editor.openingStockHint')}
            />
          )}
          <QuantityField
            canStepToZero
            name="minStockMilli"
            label={t('parts.field.minStock')}
            hint={t('parts.editor.minStockHint')}
          />
        </FieldRow>
      </Card>
    </FormScreen>
  );
}
