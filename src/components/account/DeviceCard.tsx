import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { Device } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

interface DeviceCardProps {
  device: Device;
  onRevoke: () => Promise<void>;
}

export function DeviceCard({ device, onRevoke }: DeviceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const { name, isCurrent, createdAt, lastSeenAt } = device;

  return (
    <Card>
      <Row gap="md" style={styles.row}>
        <IconTile
          icon={isCurrent ? 'cellphone-check' : 'cellphone'}
          tone={isCurrent ? 'success' : 'primary'}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="secondary" color={isCurrent ? 'success' : 'textSecondary'}>
            {isCurrent
              ? t('account.devices.current')
              : t('account.devices.lastSeen', { time: formatDateTime(lastSeenAt) })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('account.devices.added', { date: formatDate(createdAt) })}
          </AppText>
        </View>
        {!isCurrent && (
          <IconButton
            icon="delete-outline"
            color="danger"
            label={t('account.devices.revokeLabel', { name })}
            onPress={onRevoke}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's touch target extends into the card's padding.
  row: { marginRight: -spacing.md },
  texts: { flex: 1 },
});
