import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderFormValues } from '../../domain/forms/orderForm';
import { FieldRow } from '../ui/form/FieldRow';
import { TextField } from '../ui/form/TextField';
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
      <FieldRow>
        <TextField
          name="brand"
          label={t('orderEditor.brand')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          name="model"
          label={t('orderEditor.model')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          name="serial"
          label={t('orderEditor.serial')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          name="errorCode"
          label={t('orderEditor.errorCode')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
    </>
  );
}
