import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderFormValues } from '../../domain/forms/orderForm';
import { BrandAndModelFields } from '../appliance/BrandAndModelFields';
import { FieldRow } from '../ui/form/FieldRow';
import { IdentifierField } from '../ui/form/IdentifierField';
import { LinkButton } from '../ui/LinkButton';

export function NameplateFields(): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<OrderFormValues>();
  const [isExpanded, setIsExpanded] = useState(false);

  // A known appliance is named by its chip. Any other value would be invisible while collapsed.
  const hasNewNameplate =
    values.applianceId === null && [values.brand, values.model, values.serial].some(Boolean);
  if (!isExpanded && (hasNewNameplate || values.errorCode !== '')) setIsExpanded(true);

  if (!isExpanded)
    return (
      <LinkButton
        icon="plus"
        label={t('orderEditor.showNameplate')}
        onPress={() => setIsExpanded(true)}
      />
    );
  return (
    <>
      <BrandAndModelFields />
      <FieldRow>
        <IdentifierField name="serial" label={t('labels.field.serial')} />
        <IdentifierField name="errorCode" label={t('orderEditor.errorCode')} />
      </FieldRow>
    </>
  );
}
