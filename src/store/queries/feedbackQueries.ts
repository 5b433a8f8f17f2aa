import { feedbackDraft } from '../../database/repositories/feedbackDraft';
import { databaseApi } from '../databaseApi';

export const { useFeedbackDraftQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    feedbackDraft: build.query<string, void>({
      query: () => async (database) => (await feedbackDraft.read(database)) ?? '',
    }),
  }),
});
