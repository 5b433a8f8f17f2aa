import type { FormikContextType } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { feedbackDraft } from '../../database/repositories/feedbackDraft';
import { feedbackSchema } from '../../domain/forms/feedbackForm';
import { sendFeedback } from '../../services/api/feedbackApi';
import { useForm } from '../useForm';

/** The text is stored as it is typed, and cleared only once the server has accepted it. */
export function useFeedbackForm(draftText: string): FormikContextType<{ text: string }> {
  const { t } = useTranslation();
  const { apiClient, database, services } = useRuntime();
  const { showToast } = useToast();

  const form = useForm({
    initialValues: { text: draftText },
    schema: feedbackSchema,
    onSubmit: async ({ text }) => {
      await sendFeedback(apiClient, { text, appVersion: services.deviceInfo.appVersion });
      form.resetForm({ values: { text: '' } });
      showToast(t('help.feedback.sent'));
    },
  });

  useEffect(() => {
    feedbackDraft.write(database, form.values.text).catch((error: unknown) => {
      services.logger.logError('Storing the feedback draft failed', error);
    });
  }, [database, services, form.values.text]);

  return form;
}
