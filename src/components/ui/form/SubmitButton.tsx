import type { FormikContextType } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { Button } from '../Button';
import type { IconName } from '../Icon';

export interface SubmitButtonProps<Values> {
  form: FormikContextType<Values>;
  /** Defaults to "Save". */
  submitLabel?: string;
  submitIcon?: IconName;
  isSubmitDisabled?: boolean;
}

export function SubmitButton<Values>({
  form,
  submitLabel,
  submitIcon,
  isSubmitDisabled,
}: SubmitButtonProps<Values>): ReactElement {
  const { t } = useTranslation();
  const submit = useAsyncAction(form.submitForm);
  return (
    <Button
      label={submitLabel ?? t('common.save')}
      icon={submitIcon}
      disabled={isSubmitDisabled}
      isLoading={form.isSubmitting}
      onPress={submit.run}
    />
  );
}
