import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '../../domain/enumerations';
import { Pill } from './Pill';
import { STATUS_APPEARANCE } from './statusAppearance';

interface StatusPillProps {
  status: OrderStatus;
}

export const StatusPill = memo(function StatusPill({ status }: StatusPillProps): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`labels.orderStatus.${status}`)} {...STATUS_APPEARANCE[status]} />;
});
