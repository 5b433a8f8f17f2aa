import { addMinutes } from 'date-fns/addMinutes';

import { listUpcomingVisits, type UpcomingVisit } from '../../database/repositories/upcomingVisits';
import { databaseApi } from '../databaseApi';

export const { useVisitsToRemindQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    visitsToRemind: build.query<UpcomingVisit[], { userId: string; leadMinutes: number }>({
      query:
        ({ userId, leadMinutes }) =>
        (database) =>
          listUpcomingVisits(database, userId, addMinutes(new Date(), leadMinutes).toISOString()),
      providesTags: ['orders', 'clients'],
    }),
  }),
});
