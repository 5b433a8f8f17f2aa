import type { ApiClient } from './apiClient';
import type { ChatRequest, ChatResponse } from './types';

const CHAT_TIMEOUT_MS = 30_000;

export async function sendChatRequest(
  apiClient: ApiClient,
  request: ChatRequest,
  signal: AbortSignal,
): Promise<ChatResponse> {
  const { data } = await apiClient.post<ChatResponse>('/ai/chat', request, {
    timeout: CHAT_TIMEOUT_MS,
    signal,
  });
  return data;
}
