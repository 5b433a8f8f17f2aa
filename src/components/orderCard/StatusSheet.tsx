import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ORDER_STATUSES, type OrderStatus } from '../../domain/enumerations';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/overlay/Sheet';
import { RowGroup } from '../ui/RowGroup';
import { STATUS_APPEARANCE } from '../ui/statusAppearance';

interface StatusSheetProps {
  currentStatus: OrderStatus;
  onSelect: (status: OrderStatus) => void;
  onClose: () => void;
}

export function StatusSheet({ currentStatus, onSelect, onClose }: StatusSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleSelect(status: OrderStatus): void {
    onClose();
    onSelect(status);
  }

  return (
    <Sheet title={t('orderCard.status.title')} onClose={onClose}>
      <RowGroup isPlain>
        {ORDER_STATUSES.map((status) => (
          <ListRow
            key={status}
            role="radio"
            aria-checked={status === currentStatus}
            leading={<IconTile {...STATUS_APPEARANCE[status]} />}
            title={t(`labels.orderStatus.${status}`)}
            trailing={status === currentStatus && <Icon name="check" color="primary" />}
            onPress={() => handleSelect(status)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
