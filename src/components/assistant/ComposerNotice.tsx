import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MESSAGE_LENGTH } from '../../domain/assistant';
import type { Composer } from '../../hooks/assistant/useComposer';
import { Notice } from '../ui/Notice';

interface ComposerNoticeProps {
  composer: Composer;
}

/** Says why the message cannot be sent, or why sending it failed. */
export function ComposerNotice({ composer }: ComposerNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline, isTooLong, failure, canSend, sendText } = composer;

  if (!isOnline) return <Notice tone="warning" icon="wifi-off" title={t('assistant.offline')} />;
  if (isTooLong)
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={t('assistant.tooLong', { max: MAX_MESSAGE_LENGTH })}
      />
    );
  if (!failure) return null;

  const retryAction =
    failure.canRetry && canSend ? { label: t('common.retry'), onPress: sendText } : undefined;
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={failure.message}
      action={retryAction}
    />
  );
}
