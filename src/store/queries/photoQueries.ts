import { listPhotos } from '../../database/repositories/photos';
import type { Photo } from '../../domain/records';
import { databaseApi } from '../databaseApi';

export const { useOrderPhotosQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    orderPhotos: build.query<Photo[], string>({
      query: (orderId) => (database) => listPhotos(database, orderId),
      providesTags: ['photos'],
    }),
  }),
});
