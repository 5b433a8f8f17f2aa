import type { Database } from '../../database/database';
import type { Language } from '../../domain/enumerations';
import type { ApiClient } from '../api/apiClient';
import type { Workspace } from '../api/types';

/** One message of the user, with what every mode needs to send it. */
export interface AssistantRequest {
  text: string;
  language: Language;
  workspace: Pick<Workspace, 'country' | 'currency'>;
  database: Database;
  apiClient: ApiClient;
  signal: AbortSignal;
}
