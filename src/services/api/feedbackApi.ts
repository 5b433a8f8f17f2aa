import type { AxiosInstance } from 'axios';

import type { components } from '../../types/api';

type FeedbackRequest = components['schemas']['FeedbackRequest'];

export async function sendFeedback(
  apiClient: AxiosInstance,
  request: FeedbackRequest,
): Promise<void> {
  await apiClient.post('/feedback', request);
}
