import { startOfHour } from 'date-fns/startOfHour';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '../../domain/records';
import { findOverlappingVisit, listTimeSlots } from '../../domain/visit';
import { useDatePicker } from '../../hooks/useDatePicker';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface VisitTimeChipsProps {
  now: Date;
  visitDate: string;
  visitStart: string | null;
  busyVisits: Visit[];
  onChange: (time: Date) => void;
}

/** Memoized, because the enclosing form renders on every keystroke. */
export const VisitTimeChips = memo(function VisitTimeChips({
  now,
  visitDate,
  visitStart,
  busyVisits,
  onChange,
}: VisitTimeChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { openPicker, picker } = useDatePicker({
    mode: 'time',
    value: visitStart === null ? startOfHour(now) : new Date(visitStart),
    onChange,
  });

  return (
    <>
      <ChipRow>
        {listTimeSlots(visitDate, visitStart, now).map((slot) => {
          const isBusy = findOverlappingVisit(slot, busyVisits) !== undefined;
          return (
            <Chip
              key={slot.visitStart}
              label={formatTime(slot.visitStart)}
              detail={isBusy ? t('visit.busy') : undefined}
              tone={isBusy ? 'warning' : undefined}
              isSelected={slot.visitStart === visitStart}
              onPress={() => onChange(new Date(slot.visitStart))}
            />
          );
        })}
        <Chip icon="clock-outline" label={t('visit.otherTime')} onPress={openPicker} />
      </ChipRow>
      {picker}
    </>
  );
});
