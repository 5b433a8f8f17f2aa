import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToast } from '../../context/ToastContext';
import type { OrderDraft } from '../../domain/orderDraft';
import { joinText } from '../../domain/text';
import { useComposer } from '../../hooks/assistant/useComposer';
import { useMissingFieldsText } from '../../hooks/assistant/useMissingFieldsText';
import { requestDraft } from '../../services/assistant/dispatcher';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { Sheet } from '../ui/overlay/Sheet';
import { ComposerNotice } from './ComposerNotice';

interface FillFromTextSheetProps {
  onDraft: (draft: OrderDraft) => void;
  onClose: () => void;
}

const MIN_INPUT_HEIGHT = 120;

export function FillFromTextSheet({ onDraft, onClose }: FillFromTextSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const describeMissingFields = useMissingFieldsText();
  const composer = useComposer(async (request) => {
    const { draft, text: remark } = await requestDraft(request);
    onDraft(draft);
    onClose();
    showToast(joinText([describeMissingFields(draft) ?? t('assistant.fill.filled'), remark], '\n'));
  });

  const footer = (
    <>
      <ComposerNotice composer={composer} />
      <Button
        icon="creation"
        label={t('assistant.fill.submit')}
        disabled={!composer.canSend}
        isLoading={composer.isWaiting}
        onPress={composer.sendText}
      />
    </>
  );

  return (
    <Sheet
      title={t('assistant.fill.title')}
      subtitle={t('assistant.fill.subtitle')}
      hasUnsavedChanges={composer.hasUnsentText}
      footer={footer}
      onClose={onClose}
    >
      <Input
        multiline
        aria-label={t('assistant.fill.subtitle')}
        aria-disabled={!composer.isOnline}
        editable={composer.isOnline && !composer.isWaiting}
        placeholder={t('assistant.fill.placeholder')}
        value={composer.text}
        onChangeText={composer.setText}
        style={styles.input}
      />
      <AppText variant="caption" color="textSecondary">
        {t('assistant.dispatcher.disclaimer')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_INPUT_HEIGHT },
});
