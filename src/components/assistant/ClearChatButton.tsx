import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useDatabase } from '../../context/RuntimeContext';
import { clearAiMessages } from '../../database/repositories/aiMessages';
import type { AssistantMode } from '../../domain/enumerations';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { IconButton } from '../ui/IconButton';

interface ClearChatButtonProps {
  mode: AssistantMode;
}

export function ClearChatButton({ mode }: ClearChatButtonProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const requestConfirmation = useConfirm();
  const clearChat = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('assistant.clear.title', { mode: t(`assistant.${mode}.label`) }),
      message: t('assistant.clear.message'),
      confirmLabel: t('common.clear'),
      isDestructive: true,
    });
    if (isConfirmed) await clearAiMessages(database, mode);
  });

  return (
    <IconButton icon="delete-outline" label={t('assistant.clear.action')} onPress={clearChat.run} />
  );
}
