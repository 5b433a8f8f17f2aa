import { feedbackDraft } from '../../database/repositories/feedbackDraft';
import { databaseApi } from '../databaseApi';

export const { useFeedbackDraftQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    feedbackDraft: build.query<string, void>({
      query: () => async (database) => (await feedbackDraft.read(database)) ?? '',
      // A local value invalidates no tag, so each opening of the form reads it again.
      keepUnusedDataFor: 0,
    }),
  }),
});
