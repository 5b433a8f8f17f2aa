import type { ApiClient } from './apiClient';
import type { FeedbackRequest } from './types';

export async function sendFeedback(apiClient: ApiClient, request: FeedbackRequest): Promise<void> {
  await apiClient.post('/feedback', request);
}
