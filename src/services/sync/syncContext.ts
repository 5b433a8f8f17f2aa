import type { ServiceContext } from '../serviceContext';

/** The dependencies of one sync run. */
export interface SyncContext extends ServiceContext {
  /** The workspace that the device's data belongs to. */
  workspaceId: string;
  signal: AbortSignal;
}
