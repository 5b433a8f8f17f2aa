import { useMemo } from 'react';

import type { CalendarVisit } from '../../database/repositories/calendar';
import { useCalendarVisitsQuery } from '../../store/queries/calendarQueries';
import { useWorkspace } from '../account/useWorkspace';

/** Returns the visits that the technician `assignedTo` has on `date` for orders other than `orderId`. */
export function useBusyVisits(
  date: string,
  assignedTo: string | null,
  orderId?: string,
): CalendarVisit[] {
  const { members } = useWorkspace();
  const { data: visits } = useCalendarVisitsQuery({
    period: { firstDate: date, lastDate: date },
    userId: null,
  });

  return useMemo(() => {
    const otherVisits = visits?.filter((visit) => visit.order.id !== orderId) ?? [];
    // The only member makes every visit, the unassigned ones too.
    if (members.length === 1) return otherVisits;
    return otherVisits.filter(
      (visit) => assignedTo !== null && visit.order.assignedTo === assignedTo,
    );
  }, [visits, orderId, members, assignedTo]);
}
