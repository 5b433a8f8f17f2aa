import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useRuntime } from '../../context/RuntimeContext';
import { MAX_MESSAGE_LENGTH } from '../../domain/assistant';
import { removeUnstorableCharacters } from '../../domain/text';
import { hasErrorCode } from '../../services/api/apiError';
import type { AssistantRequest } from '../../services/assistant/assistantRequest';
import { EmptyDraftError } from '../../services/assistant/dispatcher';
import { useWorkspace } from '../account/useWorkspace';
import { useIsOnline } from '../sync/useIsOnline';
import { useErrorMessage } from '../useErrorMessage';
import { useExclusiveCallback } from '../useExclusiveCallback';
import { useLanguage } from '../useLanguage';

interface Failure {
  message: string;
  canRetry: boolean;
}

export interface Composer {
  text: string;
  setText: (text: string) => void;
  hasUnsentText: boolean;
  isOnline: boolean;
  isTooLong: boolean;
  isWaiting: boolean;
  canSend: boolean;
  failure: Failure | null;
  /** Never rejects. */
  sendText: () => Promise<void>;
}

/** The state of a message for the assistant. The text is cleared only after `sendRequest` succeeds. */
export function useComposer(
  sendRequest: (request: AssistantRequest) => Promise<void>,
  initialText = '',
): Composer {
  const { t } = useTranslation();
  const { database, apiClient } = useRuntime();
  const language = useLanguage();
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState(initialText);
  const [isWaiting, setIsWaiting] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  // A late draft must not fill the editor after the user has left the sheet or the chat.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const messageText = removeUnstorableCharacters(text).trim();
  const isTooLong = messageText.length > MAX_MESSAGE_LENGTH;

  function describeFailure(error: unknown): Failure {
    if (error instanceof EmptyDraftError)
      return { message: t('assistant.draft.notFound'), canRetry: false };
    return {
      message: getErrorMessage(error),
      canRetry: !hasErrorCode(error, 'ai_limit_reached', 'ai_not_configured'),
    };
  }

  const sendText = useExclusiveCallback(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    Keyboard.dismiss();
    setFailure(null);
    setIsWaiting(true);
    try {
      await sendRequest({ text: messageText, language, workspace, database, apiClient, signal });
      setText('');
    } catch (error) {
      setFailure(describeFailure(error));
    } finally {
      setIsWaiting(false);
    }
  });

  return {
    text,
    setText,
    hasUnsentText: messageText !== '' && text !== initialText,
    isOnline,
    isTooLong,
    isWaiting,
    canSend: isOnline && !isWaiting && !isTooLong && messageText !== '',
    failure,
    sendText,
  };
}
