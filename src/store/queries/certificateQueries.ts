import {
  type CertificateVersion,
  listCertificateVersions,
} from '../../database/repositories/certificates';
import { databaseApi } from '../databaseApi';

export const { useCertificateVersionsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    certificateVersions: build.query<CertificateVersion[], string>({
      query: (orderId) => (database) => listCertificateVersions(database, orderId),
      providesTags: ['certificates'],
    }),
  }),
});
