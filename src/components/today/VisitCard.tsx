import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarVisit } from '../../database/repositories/calendar';
import { useUserId } from '../../hooks/account/useUserId';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useMemberName } from '../../hooks/member/useMemberName';
import { useOrderDescription } from '../../hooks/order/useOrderDescription';
import { useFormat } from '../../hooks/useFormat';
import { useScaledWindowWidth } from '../../hooks/useScaledWindowWidth';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { ContactActions } from '../client/ContactActions';
import { getApplianceIcon } from '../ui/applianceIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { memoByValue } from '../ui/memoByValue';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';
import { Touchable } from '../ui/Touchable';

interface VisitCardProps {
  visit: CalendarVisit;
  isCurrent: boolean;
}

interface AssigneeLineProps {
  assignedTo: string | null;
}

/** In a narrower window the times and the status take the first line, instead of a column each. */
const MIN_COLUMN_LAYOUT_WIDTH = 360;

export const VisitCard = memoByValue(function VisitCard({
  visit,
  isCurrent,
}: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const styles = useStyles();
  const { order } = visit;
  const description = useOrderDescription(order);
  const isNarrow = useScaledWindowWidth() < MIN_COLUMN_LAYOUT_WIDTH;
  const pill = visit.isEarlierVisit ? (
    <Pill icon="history" label={t('orderCard.details.earlierVisit')} />
  ) : (
    <StatusPill status={order.status} />
  );

  return (
    <Card style={[styles.card, isCurrent && styles.current]}>
      <Touchable
        onPress={() => navigation.navigate('OrderCard', { orderId: order.id })}
        style={[styles.summary, isNarrow && styles.narrowSummary]}
      >
        {isNarrow ? (
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="bodyStrong">{`${formatTime(visit.visitStart)}–${formatTime(visit.visitEnd)}`}</AppText>
            {pill}
          </Row>
        ) : (
          <View style={styles.times}>
            <AppText variant="bodyStrong">{formatTime(visit.visitStart)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {formatTime(visit.visitEnd)}
            </AppText>
          </View>
        )}
        <View style={[styles.details, !isNarrow && styles.detailsColumn]}>
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="bodyStrong">{order.clientName}</AppText>
            {!isNarrow && pill}
          </Row>
          <IconText
            icon={getApplianceIcon(order.applianceCategory)}
            iconColor="primary"
            text={description}
            numberOfLines={2}
          />
          {order.address !== '' && (
            <IconText
              icon="map-marker-outline"
              color="textSecondary"
              text={order.address}
              numberOfLines={2}
            />
          )}
          <AssigneeLine assignedTo={order.assignedTo} />
        </View>
      </Touchable>
      {isCurrent && (
        <View style={styles.actions}>
          <ContactActions
            key={order.id}
            client={{ name: order.clientName, phone: order.clientPhone }}
            address={order.address}
            orderId={order.id}
          />
        </View>
      )}
    </Card>
  );
});

function AssigneeLine({ assignedTo }: AssigneeLineProps): ReactElement | null {
  const { t } = useTranslation();
  const userId = useUserId();
  const { members } = useWorkspace();
  const getMemberName = useMemberName();
  if (members.length === 1 || assignedTo === userId) return null;

  return (
    <IconText
      icon="account-wrench-outline"
      color="textSecondary"
      text={assignedTo === null ? t('visit.unassigned') : getMemberName(assignedTo)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, borderWidth: 2, borderColor: colors.surface },
  current: { borderColor: colors.primary },
  summary: { flexDirection: 'row', gap: 10, paddingHorizontal: 14, paddingVertical: spacing.md },
  narrowSummary: { flexDirection: 'column', gap: spacing.xxs },
  times: { minWidth: 48, paddingTop: 1 },
  details: { gap: spacing.xxs },
  detailsColumn: { flex: 1 },
  actions: { paddingHorizontal: 14, paddingBottom: 14 },
}));
