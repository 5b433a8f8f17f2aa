import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QuestionList } from '../../components/help/QuestionList';
import { OfflineNotice } from '../../components/sync/OfflineNotice';
import { Card } from '../../components/ui/Card';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { TextField } from '../../components/ui/form/TextField';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryScreen } from '../../components/ui/state/QueryScreen';
import { useFeedbackForm } from '../../hooks/help/useFeedbackForm';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useFeedbackDraftQuery } from '../../store/queries/feedbackQueries';

interface HelpFormProps {
  draftText: string;
}

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFeedbackDraftQuery();

  return (
    <QueryScreen query={query} header={<StackHeader title={t('help.title')} />}>
      {(draftText) => <HelpForm draftText={draftText} />}
    </QueryScreen>
  );
}

function HelpForm({ draftText }: HelpFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useFeedbackForm(draftText);

  return (
    <FormScreen
      form={form}
      title={t('help.title')}
      backKind="back"
      submitLabel={t('help.feedback.send')}
      submitIcon="send"
      isSubmitDisabled={!isOnline}
      hasUnsavedChanges={false}
    >
      <QuestionList />
      <Card title={t('help.feedback.title')}>
        <TextField
          multiline
          name="text"
          label={t('help.feedback.label')}
          placeholder={t('help.feedback.placeholder')}
          hint={t('help.feedback.hint')}
          readOnly={form.isSubmitting}
          style={styles.input}
        />
        <OfflineNotice message={t('help.feedback.offline')} />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 112 },
});
