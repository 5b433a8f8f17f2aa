import type { FormikContextType } from 'formik';
import { useState } from 'react';

import { recoveryEmailSchema } from '../../domain/forms/accountForms';
import { useForm } from '../useForm';
import { useSendEmailCode } from './useSendEmailCode';

interface EmailForm {
  form: FormikContextType<{ email: string }>;
  /** The address that a code has been sent to. */
  pendingEmail: string | null;
  clearPendingEmail: () => void;
}

/** A form that sends a code to the address in its `email` field. */
export function useEmailForm(initialEmail = ''): EmailForm {
  const sendEmailCode = useSendEmailCode();
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);
  const form = useForm({
    initialValues: { email: initialEmail },
    schema: recoveryEmailSchema,
    onSubmit: async ({ email }) => {
      await sendEmailCode(email);
      setPendingEmail(email);
    },
  });
  return { form, pendingEmail, clearPendingEmail: () => setPendingEmail(null) };
}
