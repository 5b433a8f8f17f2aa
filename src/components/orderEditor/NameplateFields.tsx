import { useFormikContext } from 'formik';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderFormValues } from '../../domain/forms/orderForm';
import { BrandAndModelFields } from '../appliance/BrandAndModelFields';
import { FieldRow } from '../ui/form/FieldRow';
import { IdentifierField } from '../ui/form/IdentifierField';
import { LinkButton } from '../ui/LinkButton';

interface ExpandableFieldsProps {
  mustExpand: boolean;
}

export function NameplateFields(): ReactElement {
  const { values } = useFormikContext<OrderFormValues>();
  // A known appliance is named by its chip. Any other value would be invisible while collapsed.
  const hasNewNameplate =
    values.applianceId === null && [values.brand, values.model, values.serial].some(Boolean);
  return <ExpandableFields mustExpand={hasNewNameplate || values.errorCode !== ''} />;
}

const ExpandableFields = memo(function ExpandableFields({
  mustExpand,
}: ExpandableFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && mustExpand) setIsExpanded(true);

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
});
