import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Composer } from '../../hooks/assistant/useComposer';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { size, spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { KeyboardSpacer } from '../ui/layout/KeyboardSpacer';
import { Row } from '../ui/Row';
import { ComposerNotice } from './ComposerNotice';

interface ChatInputBarProps {
  composer: Composer;
  placeholder: string;
}

const MAX_INPUT_HEIGHT = 112;

export function ChatInputBar({ composer, placeholder }: ChatInputBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // While the reply is awaited, the chat shows the text as a sent message.
  const text = composer.isWaiting ? '' : composer.text;
  const maxHeight = text === '' ? size.touchTarget * fontScale : MAX_INPUT_HEIGHT;

  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <ComposerNotice composer={composer} />
        <Row align="flex-end">
          <View style={[styles.inputColumn, !composer.isOnline && styles.disabled]}>
            <Input
              multiline
              aria-label={t('assistant.message')}
              aria-disabled={!composer.isOnline}
              editable={composer.isOnline && !composer.isWaiting}
              placeholder={placeholder}
              value={text}
              onChangeText={composer.setText}
              style={{ maxHeight }}
            />
          </View>
          <IconButton
            variant="tonal"
            icon="arrow-up"
            label={t('assistant.send')}
            disabled={!composer.canSend}
            onPress={composer.sendText}
          />
        </Row>
      </View>
      <KeyboardSpacer />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  inputColumn: { flex: 1 },
  disabled: { opacity: 0.45 },
}));
