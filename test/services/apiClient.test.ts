import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApiClient, type ApiClient } from '../../src/services/api/apiClient';
import { downloadFile } from '../../src/services/api/fileApi';

const handleRequest = jest.fn<void, Parameters<RequestListener>>();
const httpServer = createServer(handleRequest);
let apiClient: ApiClient;

beforeAll(() => once(httpServer.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  let token = 'old';
  const { port } = httpServer.address() as AddressInfo;
  apiClient = createApiClient(
    { baseURL: `http://127.0.0.1:${port}`, proxy: false },
    { readToken: async () => token, renewToken: async () => void (token = 'new') },
  );
});
afterAll(() => httpServer.close().closeAllConnections());

function respondWith(status: number, contentType: string, body: string) {
  handleRequest.mockImplementation((_, response) =>
    response.writeHead(status, { 'Content-Type': contentType }).end(body),
  );
}

it("reports the code of the server's error", async () => {
  respondWith(403, 'application/json', '{"error":{"code":"owner_required","message":""}}');

  await expect(apiClient.get('/account')).rejects.toMatchObject({
    name: 'ApiError',
    code: 'owner_required',
  });
});

it.each([
  [200, 'network_error'],
  [413, 'payload_too_large'],
  [502, 'internal_error'],
])('reports an HTML page with status %i as %s', async (status, code) => {
  respondWith(status, 'text/html', '<html></html>');

  await expect(apiClient.get('/account')).rejects.toMatchObject({ code });
});

it('does not return a Wi-Fi login page as a file', async () => {
  respondWith(200, 'text/html', '<html></html>');

  await expect(downloadFile(apiClient, 'photos', 'id')).rejects.toMatchObject({
    code: 'network_error',
  });
});

it('reports a server that never answers as a timeout', async () => {
  handleRequest.mockImplementation(() => {});

  await expect(apiClient.get('/account', { timeout: 20 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('repeats a request once, with a new token, after a 401', async () => {
  respondWith(401, 'application/json', '{"error":{"code":"unauthorized","message":""}}');

  await expect(apiClient.get('/workspaces/current')).rejects.toMatchObject({
    code: 'unauthorized',
  });

  const requests = handleRequest.mock.calls.filter(
    ([request]) => request.url === '/workspaces/current',
  );
  expect(requests.map(([request]) => request.headers.authorization)).toEqual([
    'Bearer old',
    'Bearer new',
  ]);
});
