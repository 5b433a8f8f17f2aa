import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssistantMode } from '../../domain/enumerations';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ScrollContent } from '../ui/layout/ScrollContent';
import { Row } from '../ui/Row';
import { EmptyState } from '../ui/state/EmptyState';

interface ChatExamplesProps {
  mode: AssistantMode;
  isOnline: boolean;
  onSelect: (example: string) => void;
}

const MODE_ICONS: Record<AssistantMode, IconName> = {
  diagnose: 'stethoscope',
  dispatcher: 'headset',
  finance: 'chart-line',
};

/** The empty state of a chat. Offline the input is disabled, so no example is offered. */
export function ChatExamples({ mode, isOnline, onSelect }: ChatExamplesProps): ReactElement {
  const { t } = useTranslation();
  const examples = isOnline ? t(`assistant.${mode}.examples`, { returnObjects: true }) : [];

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
          <Card key={example} onPress={() => onSelect(example)}>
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
