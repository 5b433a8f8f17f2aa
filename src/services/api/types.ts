import type { components } from '../../types/api';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Change = Schemas['Change'];
export type ChangeResult = Schemas['ChangeResult'];
export type CreateWorkspaceRequest = Schemas['CreateWorkspaceRequest'];
export type Device = Schemas['Device'];
export type EmailCodeRequest = Schemas['EmailCodeRequest'];
export type EmailConfirmation = Schemas['EmailConfirmation'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type FeedbackRequest = Schemas['FeedbackRequest'];
export type JoinWorkspaceRequest = Schemas['JoinWorkspaceRequest'];
export type Member = Schemas['Member'];
export type MissingFile = Schemas['MissingFile'];
export type PullResponse = Schemas['PullResponse'];
export type PushRequest = Schemas['PushRequest'];
export type PushResponse = Schemas['PushResponse'];
export type RestoreRequest = Schemas['RestoreRequest'];
export type ServerErrorCode = Schemas['ErrorCode'];
export type ServerRecord = Schemas['SyncedRecord'];
export type Session = Schemas['Session'];
export type SessionRequest = Schemas['SessionRequest'];
export type UpdateWorkspaceRequest = Schemas['UpdateWorkspaceRequest'];
export type Workspace = Schemas['Workspace'];
