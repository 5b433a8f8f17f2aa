import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../services/api/apiError';

export interface SyncStatus {
  isOnline: boolean;
  lastSyncedAt: string | null;
  /** Why the latest run failed; null after a successful one. */
  errorCode: ApiErrorCode | 'unknown' | null;
  /** The progress of a pull of several pages, in records. */
  pulledCount: number;
  remainingCount: number;
}

export const UNSYNCED_STATUS: Omit<SyncStatus, 'isOnline'> = {
  lastSyncedAt: null,
  errorCode: null,
  pulledCount: 0,
  remainingCount: 0,
};

const initialState: SyncStatus = { ...UNSYNCED_STATUS, isOnline: true };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setSyncStatus: (state, action: PayloadAction<Partial<SyncStatus>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { setSyncStatus } = syncSlice.actions;
