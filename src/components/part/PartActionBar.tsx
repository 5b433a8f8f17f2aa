import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { restoreRecord } from '../../database/recordWrites';
import type { PartRow } from '../../database/schema/parts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../ui/Button';
import { ActionBar } from '../ui/layout/ActionBar';
import { ReceiveStockSheet } from './ReceiveStockSheet';
import { RecountSheet } from './RecountSheet';

interface PartActionBarProps {
  part: PartRow;
}

export function PartActionBar({ part }: PartActionBarProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const [sheet, setSheet] = useState<'receive' | 'recount' | null>(null);
  const restorePart = useAsyncAction(() => restoreRecord(database, 'parts', part.id));

  if (part.deleted) {
    return (
      <ActionBar>
        <Button icon="restore" label={t('parts.card.restore')} onPress={restorePart.run} />
      </ActionBar>
    );
  }
  return (
    <>
      <ActionBar>
        <Button
          variant="tonal"
          label={t('parts.recount.title')}
          onPress={() => setSheet('recount')}
        />
        <Button
          icon="tray-arrow-down"
          label={t('parts.receive.title')}
          onPress={() => setSheet('receive')}
        />
      </ActionBar>
      {sheet === 'receive' && <ReceiveStockSheet part={part} onClose={() => setSheet(null)} />}
      {sheet === 'recount' && <RecountSheet part={part} onClose={() => setSheet(null)} />}
    </>
  );
}
