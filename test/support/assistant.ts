import type { Draft } from '../../src/services/api/types';

export function buildDraftResponse(fields: Partial<Draft>) {
  const draft: Draft = {
    clientName: null,
    phone: null,
    address: null,
    category: null,
    brand: null,
    model: null,
    fault: null,
    errorCode: null,
    visitDate: null,
    visitStartTime: null,
    visitEndTime: null,
    notes: null,
    ...fields,
  };
  return { text: '', draft };
}
