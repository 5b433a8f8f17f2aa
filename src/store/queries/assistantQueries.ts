import { listAiMessages, type ListedAiMessage } from '../../database/repositories/aiMessages';
import type { AssistantMode } from '../../domain/enumerations';
import { databaseApi } from '../databaseApi';

export const { useAiMessagesQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    aiMessages: build.query<ListedAiMessage[], AssistantMode>({
      query: (mode) => (database) => listAiMessages(database, mode),
      providesTags: ['aiMessages', 'orders'],
    }),
  }),
});
