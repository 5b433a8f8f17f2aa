import {
  type CertificateDetails,
  type CertificateReference,
  type CertificateVersion,
  findCertificateDetails,
  listCertificateVersions,
} from '../../database/repositories/certificates';
import { databaseApi } from '../databaseApi';

export const { useCertificateVersionsQuery, useCertificateDetailsQuery } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      certificateVersions: build.query<CertificateVersion[], string>({
        query: (orderId) => (database) => listCertificateVersions(database, orderId),
        providesTags: ['certificates'],
      }),
      certificateDetails: build.query<CertificateDetails | null, CertificateReference>({
        query: (reference) => (database) => findCertificateDetails(database, reference),
        providesTags: ['certificates', 'orders', 'clients', 'appliances', 'lineItems', 'payments'],
      }),
    }),
  });
