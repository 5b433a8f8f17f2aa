import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addCalendarDays } from '../../domain/calendar';
import { toCalendarDate } from '../../domain/dates';
import { useDatePicker } from '../../hooks/useDatePicker';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface VisitDayChipsProps {
  today: string;
  value: string | null;
  onChange: (date: string) => void;
}

/** Memoized, because the enclosing form renders on every keystroke. */
export const VisitDayChips = memo(function VisitDayChips({
  today,
  value,
  onChange,
}: VisitDayChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatWeekday } = useFormat();
  const { openPicker, picker } = useDatePicker({
    mode: 'date',
    value: parseISO(value ?? today),
    onChange: (date) => onChange(toCalendarDate(date)),
  });

  const thirdDate = addCalendarDays(today, 2);
  const options = [
    { date: today, label: t('labels.day.today') },
    { date: addCalendarDays(today, 1), label: t('labels.day.tomorrow') },
    { date: thirdDate, label: `${formatWeekday(thirdDate)} ${parseISO(thirdDate).getDate()}` },
  ];
  const isOtherDate = value !== null && options.every((option) => option.date !== value);

  return (
    <>
      <ChipRow>
        {options.map(({ date, label }) => (
          <Chip
            key={date}
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        {isOtherDate ? (
          <Chip
            icon="calendar-blank-outline"
            label={formatRelativeDate(value)}
            isSelected
            onPress={openPicker}
          />
        ) : (
          <Chip
            icon="calendar-blank-outline"
            label={t('visit.otherDay')}
            isLabelHidden
            onPress={openPicker}
          />
        )}
      </ChipRow>
      {picker}
    </>
  );
});
