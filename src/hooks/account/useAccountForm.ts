import type { FormikContextType, FormikValues } from 'formik';

import { ApiError, type ApiErrorCode } from '../../services/api/apiError';
import { useErrorMessage } from '../useErrorMessage';
import { useForm, type FormOptions } from '../useForm';

const FIELD_NAME_BY_ERROR_CODE: Partial<Record<ApiErrorCode, string>> = {
  invalid_email_code: 'code',
  invalid_invite_code: 'inviteCode',
};

/** Like `useForm`, but a code that the server refuses gets its error under the field. */
export function useAccountForm<Values extends FormikValues, Output>(
  options: FormOptions<Values, Output>,
): FormikContextType<Values> {
  const getErrorMessage = useErrorMessage();
  const form: FormikContextType<Values> = useForm({
    ...options,
    onSubmit: async (output) => {
      try {
        await options.onSubmit(output);
      } catch (error) {
        const fieldName = error instanceof ApiError && FIELD_NAME_BY_ERROR_CODE[error.code];
        if (!fieldName) throw error;
        form.setFieldError(fieldName, getErrorMessage(error));
      }
    },
  });
  return form;
}
