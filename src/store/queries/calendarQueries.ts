import {
  type CalendarCriteria,
  type CalendarVisit,
  listCalendarVisits,
  sumReceivedPayments,
} from '../../database/repositories/calendar';
import { databaseApi } from '../databaseApi';

export const { useCalendarVisitsQuery, useReceivedPaymentsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    calendarVisits: build.query<CalendarVisit[], CalendarCriteria>({
      query: (criteria) => (database) => listCalendarVisits(database, criteria),
      providesTags: ['orders', 'earlierVisits', 'clients', 'appliances'],
    }),
    receivedPayments: build.query<number, CalendarCriteria>({
      query: (criteria) => (database) => sumReceivedPayments(database, criteria),
      providesTags: ['payments'],
    }),
  }),
});
