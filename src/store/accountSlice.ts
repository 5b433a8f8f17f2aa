import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Workspace } from '../services/api/types';

/**
 * `unrecognized` means that the server does not know this device as a member, yet has recorded no
 * removal: the credentials were lost, or the server was restored. The data stays on the device.
 */
export type WorkspaceAccess = 'granted' | 'unrecognized' | 'member_removed' | 'device_revoked';

export interface AccountState {
  /** Null while signed out. */
  userId: string | null;
  email: string | null;
  /** The workspace that all data on this device belongs to. */
  workspace: Workspace | null;
  access: WorkspaceAccess;
  isFirstSyncComplete: boolean;
  emailOfferDismissedAt: string | null;
}

export const SIGNED_OUT_STATE: AccountState = {
  userId: null,
  email: null,
  workspace: null,
  access: 'granted',
  isFirstSyncComplete: false,
  emailOfferDismissedAt: null,
};

export type AccountStage =
  'signedOut' | 'workspaceSetup' | 'firstSync' | 'ready' | 'memberRemoved' | 'deviceRevoked';

export const accountSlice = createSlice({
  name: 'account',
  initialState: SIGNED_OUT_STATE,
  reducers: {
    setAccountState: (state, action: PayloadAction<Partial<AccountState>>) => {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectAccountStage: (account): AccountStage => {
      if (account.access === 'device_revoked') return 'deviceRevoked';
      if (account.access === 'member_removed') return 'memberRemoved';
      if (account.userId === null) return 'signedOut';
      if (account.workspace === null) return 'workspaceSetup';
      return account.isFirstSyncComplete ? 'ready' : 'firstSync';
    },
    /** Returns null when there is nothing to sync with. */
    selectSyncedWorkspaceId: ({ access, workspace }): string | null =>
      workspace && access !== 'member_removed' ? workspace.id : null,
  },
});

export const { setAccountState } = accountSlice.actions;
export const { selectAccountStage, selectSyncedWorkspaceId } = accountSlice.selectors;
