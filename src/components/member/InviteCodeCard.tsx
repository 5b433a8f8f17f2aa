import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InviteCode } from '../../hooks/member/useInviteCode';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';

interface InviteCodeCardProps {
  inviteCode: InviteCode;
}

export function InviteCodeCard({
  inviteCode: { code, expiryText, isExpired },
}: InviteCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card title={t('account.fields.inviteCode')}>
      <View style={styles.panel}>
        <AppText
          selectable
          variant="figure"
          color={isExpired ? 'textSecondary' : 'text'}
          style={[styles.code, isExpired && styles.expiredCode]}
        >
          {code}
        </AppText>
        {isExpired ? (
          <IconText
            icon="clock-alert-outline"
            color="danger"
            iconColor="danger"
            text={t('settings.invite.expired')}
          />
        ) : (
          <IconText
            icon="clock-outline"
            color="textSecondary"
            text={t('settings.invite.validUntil', { expiry: expiryText })}
          />
        )}
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t('settings.invite.description')}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  code: { letterSpacing: 5 },
  expiredCode: { textDecorationLine: 'line-through' },
}));
