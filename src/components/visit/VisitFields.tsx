import { pick } from 'es-toolkit/object/pick';
import { type FormikHelpers, useFormikContext } from 'formik';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../domain/dates';
import {
  changeVisitDate,
  changeVisitEnd,
  changeVisitStart,
  findOverlappingVisit,
  type VisitSelection,
} from '../../domain/visit';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useBusyVisits } from '../../hooks/visit/useBusyVisits';
import { DateTimeButton } from '../ui/form/DateTimeButton';
import { Field } from '../ui/form/Field';
import { FieldRow } from '../ui/form/FieldRow';
import { memoByValue } from '../ui/memoByValue';
import { Notice } from '../ui/Notice';
import { VisitDayChips } from './VisitDayChips';
import { VisitTimeChips } from './VisitTimeChips';

interface VisitFieldsProps {
  assignedTo: string | null;
  /** The order whose own visit does not count as busy. */
  orderId?: string;
}

interface VisitPickerProps extends VisitFieldsProps {
  visit: VisitSelection;
  setValues: FormikHelpers<VisitSelection>['setValues'];
}

/** Edits the `VisitSelection` values of the enclosing form. */
export function VisitFields(props: VisitFieldsProps): ReactElement {
  const { values, setValues } = useFormikContext<VisitSelection>();
  const visit = pick(values, ['visitDate', 'visitStart', 'visitEnd']);
  return <VisitPicker {...props} visit={visit} setValues={setValues} />;
}

const VisitPicker = memoByValue(function VisitPicker({
  assignedTo,
  orderId,
  visit,
  setValues,
}: VisitPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const now = useNow();
  const today = toCalendarDate(now);
  const { visitDate, visitStart, visitEnd } = visit;
  const busyVisits = useBusyVisits(visitDate ?? today, assignedTo, orderId);
  const overlappingVisit = findOverlappingVisit(visit, busyVisits);

  const setDate = useCallback(
    (date: string) => setValues((current) => ({ ...current, ...changeVisitDate(current, date) })),
    [setValues],
  );
  const setStartTime = useCallback(
    (time: Date) => setValues((current) => ({ ...current, ...changeVisitStart(current, time) })),
    [setValues],
  );

  return (
    <>
      <VisitDayChips today={today} value={visitDate} onChange={setDate} />
      <Field name="visitStart">
        <VisitTimeChips
          now={now}
          visitDate={visitDate ?? today}
          visitStart={visitStart}
          busyVisits={busyVisits}
          onChange={setStartTime}
        />
      </Field>
      {visitStart !== null && visitEnd !== null && (
        <FieldRow minFieldWidth={120}>
          <Field name="visitStart" label={t('visit.start')}>
            <DateTimeButton
              label={t('visit.start')}
              mode="time"
              value={new Date(visitStart)}
              onChange={setStartTime}
            />
          </Field>
          <Field name="visitEnd" label={t('visit.end')}>
            <DateTimeButton
              label={t('visit.end')}
              mode="time"
              value={new Date(visitEnd)}
              onChange={(time) =>
                setValues((current) => ({ ...current, ...changeVisitEnd(current, time) }))
              }
            />
          </Field>
        </FieldRow>
      )}
      {overlappingVisit && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('visit.overlap.title')}
          message={t('visit.overlap.message', {
            name: overlappingVisit.order.clientName,
            start: formatTime(overlappingVisit.visitStart),
            end: formatTime(overlappingVisit.visitEnd),
          })}
        />
      )}
    </>
  );
});
