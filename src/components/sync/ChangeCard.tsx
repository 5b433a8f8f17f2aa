import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChangeDetails } from '../../database/repositories/changeDetails';
import { useFormat } from '../../hooks/useFormat';
import { describeChange, type ChangeAction } from '../../i18n/changeFormatter';
import { translateErrorCode } from '../../i18n/errorFormatter';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

interface ChangeCardProps {
  change: ChangeDetails;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

const ACTION_APPEARANCE: Record<ChangeAction, { icon: IconName; tone: Tone }> = {
  created: { icon: 'plus', tone: 'success' },
  edited: { icon: 'pencil-outline', tone: 'primary' },
  deleted: { icon: 'delete-outline', tone: 'danger' },
  restored: { icon: 'restore', tone: 'success' },
  upload: { icon: 'paperclip', tone: 'neutral' },
};

const MAX_FIELD_LINE_COUNT = 4;

function getRejectionMessage(t: TFunction, rejectionCode: string): string {
  if (rejectionCode === 'validation_failed') return t('sync.rejection.invalid');
  if (rejectionCode === 'file_not_found') return t('sync.rejection.fileMissing');
  return translateErrorCode(t, rejectionCode);
}

export function ChangeCard({ change, onRetry, onDiscard }: ChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, title, fieldLines } = describeChange(change, t, format);

  return (
    <Card style={styles.card}>
      <Row justify="space-between" wrap>
        <Pill label={t(`sync.actions.${action}`)} {...ACTION_APPEARANCE[action]} />
        <AppText variant="caption" color="textSecondary">
          {format.formatDateTime(change.createdAt)}
        </AppText>
      </Row>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {fieldLines.length > 0 && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={MAX_FIELD_LINE_COUNT}>
            {fieldLines.join('\n')}
          </AppText>
        )}
      </View>
      {change.rejectionCode !== null && (
        <>
          <Notice
            tone="warning"
            icon="alert-outline"
            message={getRejectionMessage(t, change.rejectionCode)}
          />
          <ButtonRow>
            <Button
              isCompact
              variant="danger"
              label={t('sync.discard.action')}
              onPress={onDiscard}
            />
            <Button isCompact variant="tonal" label={t('common.retry')} onPress={onRetry} />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  texts: { gap: spacing.xxs },
});
