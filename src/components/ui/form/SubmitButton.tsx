import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { Button } from '../Button';
import type { IconName } from '../Icon';

export interface SubmitOptions {
  /** Defaults to "Save". */
  submitLabel?: string;
  submitIcon?: IconName;
  isSubmitDisabled?: boolean;
}

export interface SubmitButtonProps extends SubmitOptions {
  isSubmitting: boolean;
  onSubmit: () => Promise<unknown>;
}

export const SubmitButton = memo(function SubmitButton({
  submitLabel,
  submitIcon,
  isSubmitDisabled,
  isSubmitting,
  onSubmit,
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const submit = useAsyncAction(onSubmit);
  return (
    <Button
      label={submitLabel ?? t('common.save')}
      icon={submitIcon}
      disabled={isSubmitDisabled}
      isLoading={isSubmitting}
      onPress={submit.run}
    />
  );
});
