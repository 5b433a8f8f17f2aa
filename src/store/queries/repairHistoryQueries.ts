import {
  getRepairHistory,
  type RepairHistory,
  type RepairHistoryFilter,
} from '../../database/repositories/repairHistory';
import { databaseApi } from '../databaseApi';

export const { useRepairHistoryQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    repairHistory: build.query<RepairHistory, RepairHistoryFilter>({
      query: (filter) => (database) => getRepairHistory(database, filter),
      providesTags: ['orders', 'appliances', 'lineItems', 'parts'],
    }),
  }),
});
