import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import type { ListedAiMessage } from '../../database/repositories/aiMessages';
import type { AssistantMode } from '../../domain/enumerations';
import type { Composer } from '../../hooks/assistant/useComposer';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { AdviceCard } from './AdviceCard';
import { ChatExamples } from './ChatExamples';
import { DraftCard } from './DraftCard';
import { ReplyCard } from './ReplyCard';
import { UserBubble } from './UserBubble';

interface ChatEndProps {
  mode: AssistantMode;
  composer: Composer;
}

interface ChatHistoryProps extends ChatEndProps {
  messages: ListedAiMessage[];
}

interface MessageRowProps {
  message: ListedAiMessage;
}

export function ChatHistory({ mode, composer, messages }: ChatHistoryProps): ReactElement {
  const listRef = useRef<FlatList<ListedAiMessage>>(null);

  useEffect(() => {
    if (composer.isWaiting) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [composer.isWaiting]);

  if (messages.length === 0 && !composer.isWaiting) {
    return <ChatExamples mode={mode} isOnline={composer.isOnline} onSelect={composer.setText} />;
  }
  // An inverted list stays at its newest message when a reply arrives or the keyboard opens.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={[...messages].reverse()}
      keyExtractor={(message) => String(message.id)}
      renderItem={({ item }) => <MessageRow message={item} />}
      ListHeaderComponent={<ChatEnd mode={mode} composer={composer} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

// Memoized, because each keystroke in the input would otherwise parse every reply again.
const MessageRow = memo(function MessageRow({ message }: MessageRowProps): ReactElement {
  if (message.role === 'user') return <UserBubble text={message.text} />;
  if (message.draft === null) return <AdviceCard text={message.text} />;
  return (
    <DraftCard
      draft={message.draft}
      remark={message.text}
      isSaved={message.savedOrderId !== null}
    />
  );
});

function ChatEnd({ mode, composer }: ChatEndProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.end}>
      {composer.isWaiting && (
        <>
          <UserBubble text={composer.text.trim()} />
          <ReplyCard>
            <Row gap="md">
              <ActivityIndicator aria-hidden color={colors.primary} />
              <AppText aria-live="polite" color="textSecondary">
                {t(`assistant.${mode}.waiting`)}
              </AppText>
            </Row>
          </ReplyCard>
        </>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`assistant.${mode}.disclaimer`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  end: { gap: spacing.md },
});
