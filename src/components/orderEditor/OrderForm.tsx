import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type OrderFormOptions, useOrderForm } from '../../hooks/orderEditor/useOrderForm';
import { FillFromTextSheet } from '../assistant/FillFromTextSheet';
import type { Action } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { Notice } from '../ui/Notice';
import { ApplianceSection } from './ApplianceSection';
import { ClientSection } from './ClientSection';
import { VisitSection } from './VisitSection';

interface OrderFormProps extends OrderFormOptions {
  title: string;
}

export function OrderForm({ title, ...options }: OrderFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, hasUnsavedChanges, isRestored, resetForm, discardForm, applyDraft } =
    useOrderForm(options);
  const [isFillSheetOpen, setIsFillSheetOpen] = useState(false);
  const openFillSheet = useCallback(() => setIsFillSheetOpen(true), []);
  const { values, setValues } = form;
  const fillAction: Action = {
    icon: 'creation',
    label: t('orderEditor.fillFromText'),
    onPress: openFillSheet,
  };

  return (
    <>
      <FormScreen
        form={form}
        title={title}
        action={options.orderId ? undefined : fillAction}
        hasUnsavedChanges={hasUnsavedChanges}
        onDiscard={discardForm}
      >
        {isRestored && (
          <Notice
            icon="history"
            message={t('orderEditor.restored')}
            action={{ label: t('orderEditor.startOver'), onPress: resetForm }}
          />
        )}
        <ClientSection />
        <ApplianceSection
          orderId={options.orderId}
          clientId={values.clientId}
          applianceId={values.applianceId}
          category={values.category}
          setValues={setValues}
        />
        <VisitSection
          orderId={options.orderId}
          assignedTo={values.assignedTo}
          hasVisit={values.visitDate !== null}
          setValues={setValues}
        />
        <Card>
          <TextField
            name="notes"
            label={t('labels.field.notes')}
            placeholder={t('orderEditor.notes.placeholder')}
            hint={t('orderEditor.notes.hint')}
            multiline
          />
        </Card>
      </FormScreen>
      {isFillSheetOpen && (
        <FillFromTextSheet onDraft={applyDraft} onClose={() => setIsFillSheetOpen(false)} />
      )}
    </>
  );
}
