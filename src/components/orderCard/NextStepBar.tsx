import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderRow } from '../../database/schema/orders';
import { getBalanceState, type NextStep } from '../../domain/orderProgress';
import { useFormat } from '../../hooks/useFormat';
import { useScaledWindowWidth } from '../../hooks/useScaledWindowWidth';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ActionBar } from '../ui/layout/ActionBar';

interface NextStepBarProps {
  order: OrderRow;
  step: NextStep;
  onPress: (step: NextStep) => Promise<void>;
}

const STEP_ICONS: Record<NextStep, IconName> = {
  scheduleVisit: 'calendar-plus',
  startWork: 'wrench',
  finishOrder: 'check-bold',
  planReturnVisit: 'calendar-refresh',
  takePayment: 'cash-plus',
  refundOverpayment: 'cash-refund',
  reopenOrder: 'refresh',
  restoreOrder: 'restore',
};

/** In a narrower window the button fits beside the balance only without its icon. */
const MIN_FULL_SIZE_WIDTH = 360;

export function NextStepBar({ order, step, onPress }: NextStepBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const balanceState = getBalanceState(order);
  const hasBalance = balanceState !== 'settled';
  const isCompact = useScaledWindowWidth() < MIN_FULL_SIZE_WIDTH && hasBalance;
  const balanceLabel = t(`payments.balance.${balanceState}`);
  const balanceText = formatMoney(Math.abs(order.balanceMinor));

  return (
    <ActionBar>
      {hasBalance && (
        <View accessible role="group" aria-label={`${balanceLabel}: ${balanceText}`}>
          <AppText variant="caption" color="textSecondary">
            {balanceLabel}
          </AppText>
          <AppText
            variant={isCompact ? 'heading' : 'title'}
            color={step === 'takePayment' ? 'danger' : 'text'}
          >
            {balanceText}
          </AppText>
        </View>
      )}
      <Button
        icon={isCompact ? undefined : STEP_ICONS[step]}
        label={t(`orderCard.nextStep.${step}`)}
        onPress={() => onPress(step)}
      />
    </ActionBar>
  );
}
