import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssistantMode } from '../../domain/enumerations';
import type { Composer } from '../../hooks/assistant/useComposer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ScrollContent } from '../ui/layout/ScrollContent';
import { Row } from '../ui/Row';
import { EmptyState } from '../ui/state/EmptyState';

interface ChatExamplesProps {
  mode: AssistantMode;
  composer: Composer;
}

const MODE_ICONS: Record<AssistantMode, IconName> = {
  diagnose: 'stethoscope',
  dispatcher: 'headset',
  finance: 'chart-line',
};

/** The empty state of a chat. */
export function ChatExamples({ mode, composer }: ChatExamplesProps): ReactElement {
  const { t } = useTranslation();
  // An example replaces the text of the input, so it is offered only for an empty, enabled one.
  const canUseExample = composer.isOnline && composer.text === '';
  const examples = canUseExample ? t(`assistant.${mode}.examples`, { returnObjects: true }) : [];

  return (
    <ScrollContent>
      <View style={styles.content}>
        <EmptyState
          isCompact
          icon={MODE_ICONS[mode]}
          title={t(`assistant.${mode}.emptyTitle`)}
          message={t(`assistant.${mode}.emptyMessage`)}
        />
        {examples.map((example) => (
          <Card key={example} onPress={() => composer.setText(example)}>
            <Row gap="md" justify="space-between">
              <AppText variant="secondary">{example}</AppText>
              <Icon name="arrow-bottom-left" size={20} color="primary" />
            </Row>
          </Card>
        ))}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
