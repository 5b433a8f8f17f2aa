import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderWithRelations } from '../../database/repositories/orderRelations';
import { isActiveStatus } from '../../domain/orderStatus';
import { joinText } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { getApplianceIcon } from '../ui/applianceIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { IconTile } from '../ui/IconTile';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

interface ApplianceSectionProps {
  details: OrderWithRelations;
}

export function ApplianceSection({ details }: ApplianceSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: orderId, fault, errorCode, notes, status, deleted } = details.order;

  return (
    <Card>
      <View style={styles.titleRow}>
        <ApplianceRow details={details} />
      </View>
      {errorCode === null ? (
        <Notice tone="warning" message={fault} />
      ) : (
        <Notice
          tone="warning"
          message={fault}
          trailing={
            <AppText variant="secondaryStrong" color="warning" style={styles.errorCode}>
              {errorCode}
            </AppText>
          }
          onPress={() => navigation.navigate('ErrorCode', { orderId })}
        />
      )}
      {notes !== null && <IconText icon="note-text-outline" text={notes} />}
      {isActiveStatus(status) && !deleted && (
        <LinkButton
          icon="creation"
          label={t('orderCard.diagnose')}
          onPress={() => navigation.navigate('Assistant', { mode: 'diagnose', orderId })}
        />
      )}
    </Card>
  );
}

function ApplianceRow({
  details: { appliance, previousRepairCount },
}: ApplianceSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatApplianceName } = useFormat();
  const icon = <IconTile icon={getApplianceIcon(appliance?.category)} />;
  if (appliance === null) return <ListRow leading={icon} title={t('orderCard.noAppliance')} />;

  const name = formatApplianceName(appliance);
  const categoryName = t(`labels.applianceCategory.${appliance.category}`);
  const summary = joinText(
    [
      categoryName !== name && categoryName,
      previousRepairCount > 0 && t('orderCard.repairedBefore', { count: previousRepairCount }),
    ],
    ' · ',
  );
  return <ListRow leading={icon} title={name} subtitle={summary} />;
}

const styles = StyleSheet.create({
  titleRow: { marginVertical: -spacing.md },
  errorCode: { maxWidth: '40%' },
});
