import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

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

interface ChatHistoryProps {
  mode: AssistantMode;
  composer: Composer;
  messages: ListedAiMessage[];
}

interface MessageRowProps {
  message: ListedAiMessage;
}

interface PendingExchangeProps {
  mode: AssistantMode;
  text: string;
}

export function ChatHistory({ mode, composer, messages }: ChatHistoryProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ListedAiMessage>>(null);
  const listHeightRef = useRef(Infinity);
  const [newestMessage, ...earlierMessages] = [...messages].reverse();

  if (!newestMessage && !composer.isWaiting)
    return <ChatExamples mode={mode} composer={composer} />;

  /** A reply that is taller than the list is shown from its first line. */
  function scrollToNewestMessage({ nativeEvent }: LayoutChangeEvent): void {
    const overflow = nativeEvent.layout.height + 2 * spacing.lg - listHeightRef.current;
    listRef.current?.scrollToOffset({
      offset: composer.isWaiting ? 0 : Math.max(0, overflow),
      animated: false,
    });
  }

  const newestContent = (
    <View style={styles.newestContent} onLayout={scrollToNewestMessage}>
      {newestMessage && <MessageRow message={newestMessage} />}
      {composer.isWaiting && <PendingExchange mode={mode} text={composer.text.trim()} />}
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`assistant.${mode}.disclaimer`)}
      </AppText>
    </View>
  );

  // An inverted list has its header at the bottom, and stays there when the keyboard opens.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={earlierMessages}
      keyExtractor={(message) => String(message.id)}
      renderItem={({ item }) => <MessageRow message={item} />}
      ListHeaderComponent={newestContent}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height;
      }}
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

function PendingExchange({ mode, text }: PendingExchangeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <UserBubble text={text} />
      <ReplyCard>
        <Row gap="md">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText aria-live="polite" color="textSecondary">
            {t(`assistant.${mode}.waiting`)}
          </AppText>
        </Row>
      </ReplyCard>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  newestContent: { gap: spacing.md },
});
