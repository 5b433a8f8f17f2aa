import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FaultType } from '../../domain/errorCode/faultType';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

interface FaultCardProps {
  code: string;
  faultType: FaultType;
  /** The code only resembles the one on the order. */
  isSuggestion: boolean;
}

export function FaultCard({ code, faultType, isSuggestion }: FaultCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, explanation, checks } = t(`errorCodes.faults.${faultType}`, {
    returnObjects: true,
  });

  return (
    <Card>
      {isSuggestion ? (
        <Pill icon="approximately-equal" label={t('errorCodes.similarCode', { code })} />
      ) : (
        <Pill tone="warning" icon="alert" label={code} />
      )}
      <AppText role="heading" variant={isSuggestion ? 'heading' : 'title'}>
        {title}
      </AppText>
      <AppText color="textSecondary">{explanation}</AppText>
      <Divider />
      <AppText variant="bodyStrong">{t('errorCodes.firstChecks')}</AppText>
      {checks.map((check, index) => (
        <Row key={check} align="flex-start">
          <AppText variant="bodyStrong" color="primary" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.check}>{check}</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: spacing.lg },
  check: { flex: 1 },
});
