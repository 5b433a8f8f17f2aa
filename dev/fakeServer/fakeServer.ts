import { addHours } from 'date-fns/addHours';

import { ApiError } from '../../src/services/api/apiError';
import type {
  Change,
  ChangeResult,
  PushRequest,
  PushResponse,
  Session,
  UpdateWorkspaceRequest,
  Workspace,
} from '../../src/services/api/types';
import { createFakeTransport, type FakeRequest, type FakeTransport } from './fakeTransport';
import { createRecordStore, type RecordStore } from './recordStore';

/** An in-memory server with one user. Tests may assign its fields. */
export interface FakeServer extends FakeTransport {
  userId: string;
  email: string | null;
  workspace: Workspace;
  /** False until the user creates or joins `workspace`. */
  isMember: boolean;
  records: RecordStore;
  shouldReject: (change: Change) => boolean;
}

const USER_ID = '00000000-0000-4000-8000-000000000001';
const WORKSPACE_ID = '00000000-0000-4000-8000-0000000000a1';
const INVITE_CODE_LIFETIME_HOURS = 72;

function createWorkspace(): Workspace {
  return {
    id: WORKSPACE_ID,
    name: 'Sever Service',
    currency: 'RUB',
    country: 'RU',
    certificateHeader: '',
    defaultWarrantyMonths: 0,
    needsReview: false,
    inviteCode: 'K7M2QX',
    inviteCodeExpiresAt: addHours(new Date(), INVITE_CODE_LIFETIME_HOURS).toISOString(),
    ownerId: USER_ID,
    members: [{ userId: USER_ID, displayName: 'Sergey Petrov', role: 'owner' }],
  };
}

export function createFakeSession({ userId, email, workspace, isMember }: FakeServer): Session {
  return {
    token: 'fake-token',
    userId,
    deviceId: 'fake-device',
    email,
    workspace: isMember ? workspace : null,
    formerWorkspaceIds: [],
    serverTime: new Date().toISOString(),
  };
}

function handlePush(server: FakeServer, { changes }: PushRequest): PushResponse {
  const results = changes.map((change): ChangeResult => {
    if (server.shouldReject(change)) {
      return {
        id: change.id,
        status: 'rejected',
        error: { code: 'validation_failed', message: 'Rejected by shouldReject' },
      };
    }
    server.records.applyChange(change);
    return { id: change.id, status: 'applied' };
  });
  return { results, serverTime: new Date().toISOString() };
}

function handlePull({ records, workspace }: FakeServer, { params }: FakeRequest): object {
  return {
    records: records.listRecordsAfter(parseInt(params.since ?? '0', 10)),
    workspace,
    // A test changes the workspace by assignment, which has to change the cursor too.
    cursor: `${records.getVersion()}:${JSON.stringify(workspace)}`,
    hasMore: false,
    remainingCount: 0,
    serverTime: new Date().toISOString(),
  };
}

function handleRecordRequest({ records }: FakeServer, { route }: FakeRequest): object {
  const record = records.findRecord(route.slice(route.lastIndexOf('/') + 1));
  if (!record) throw new ApiError('record_not_found', `No record for ${route}`);
  return record;
}

export function createFakeServer(workspaceFields: Partial<Workspace> = {}): FakeServer {
  const server: FakeServer = {
    ...createFakeTransport(),
    userId: USER_ID,
    email: null,
    workspace: { ...createWorkspace(), ...workspaceFields },
    isMember: true,
    records: createRecordStore(),
    shouldReject: () => false,
  };

  function addMember(): Workspace {
    server.isMember = true;
    return server.workspace;
  }

  // The casts below are safe because only the app's typed API functions send these requests.
  server.setHandler('POST /auth/session', () => createFakeSession(server));
  server.setHandler('DELETE /auth/session', () => undefined);
  server.setHandler('POST /sync/push', ({ body }) => handlePush(server, body as PushRequest));
  server.setHandler('GET /sync/pull', (request) => handlePull(server, request));
  server.setHandler('GET /sync/records/:table/:id', (request) =>
    handleRecordRequest(server, request),
  );
  server.setHandler('POST /:table/upload', () => undefined);
  server.setHandler('POST /workspaces', addMember);
  server.setHandler('POST /workspaces/join', addMember);
  server.setHandler('GET /workspaces/current', () => server.workspace);
  server.setHandler('PATCH /workspaces/current', ({ body }) =>
    Object.assign(server.workspace, body as UpdateWorkspaceRequest),
  );
  return server;
}
