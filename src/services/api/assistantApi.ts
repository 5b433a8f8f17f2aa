import type { components } from '../../types/api';
import type { ApiClient } from './apiClient';

type Schemas = components['schemas'];

export type ChatMessage = Schemas['ChatMessage'];
export type Draft = Schemas['Draft'];
export type FinanceContext = Schemas['FinanceContext'];
export type PeriodTotals = Schemas['PeriodTotals'];

const CHAT_TIMEOUT_MS = 30_000;

export async function sendChatRequest(
  apiClient: ApiClient,
  request: Schemas['ChatRequest'],
  signal: AbortSignal,
): Promise<Schemas['ChatResponse']> {
  const { data } = await apiClient.post<Schemas['ChatResponse']>('/ai/chat', request, {
    timeout: CHAT_TIMEOUT_MS,
    signal,
  });
  return data;
}
