import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const QUESTIONS = [
  { topic: 'offline', icon: 'cloud-off-outline' },
  { topic: 'certificate', icon: 'file-document-outline' },
  { topic: 'orderNumber', icon: 'pound' },
  { topic: 'profit', icon: 'chart-bar' },
  { topic: 'colleague', icon: 'account-multiple-outline' },
  { topic: 'lostDevice', icon: 'cellphone-remove' },
] as const;

export function QuestionList(): ReactElement {
  const { t } = useTranslation();
  const [expandedTopic, setExpandedTopic] = useState<string | null>(null);

  return (
    <RowGroup>
      {QUESTIONS.map(({ topic, icon }) => {
        const isExpanded = topic === expandedTopic;
        return (
          <View key={topic}>
            <ListRow
              hasChevron
              icon={icon}
              title={t(`help.topics.${topic}.question`)}
              aria-expanded={isExpanded}
              onPress={() => setExpandedTopic(isExpanded ? null : topic)}
            />
            {isExpanded && (
              <AppText color="textSecondary" style={styles.answer}>
                {t(`help.topics.${topic}.answer`)}
              </AppText>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: spacing.lg },
});
