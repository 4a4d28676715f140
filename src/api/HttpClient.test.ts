import { createServer } from 'node:http';

import { createServerApi } from '.';

const servers = [];

afterEach(() => {
  jest.useRealTimers();
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Starts a loopback server that records each request and answers it with `respond`. */
async function startServer(respond) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      url: request.url,
      headers: request.headers,
      body: Buffer.concat(await request.toArray()),
    });
    respond(response);
  });
  servers.push(server);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  const api = createServerApi({ apiUrl });
  api.session.token = 'current';
  return { api, apiUrl, requests };
}

const replyWith = (status, body) => (response) => response.writeHead(status).end(JSON.stringify(body));

test('an account request carries the Bearer token', async () => {
  const { api, requests } = await startServer(replyWith(200, { uid: 'uid' }));
  expect(await api.account.getAccount()).toEqual({ uid: 'uid' });
  expect(requests[0].headers.authorization).toBe('Bearer current');
});

test('a catalog file on another origin is fetched without the token', async () => {
  const { api } = await startServer(replyWith(200, {}));
  const { apiUrl, requests } = await startServer((response) => response.end('abc'));
  const bytes = await api.catalog.downloadFile({ id: 'robin', fileUrl: `${apiUrl}/robin`, fileSize: 3 });
  expect([...bytes]).toEqual([97, 98, 99]);
  expect(requests[0].headers.authorization).toBeUndefined();
});

test('a refusal has the code and the details of the server', async () => {
  const { api } = await startServer(
    replyWith(429, { code: 'rate_limited', detail: 'Too many', retryAfterSeconds: 90 }),
  );
  await expect(api.account.requestCode('a@example.com')).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: 90 },
  });
});

test('the refusal of a file download has its code too', async () => {
  const { api } = await startServer(replyWith(404, { code: 'not_found', detail: 'No file' }));
  await expect(api.backup.getFile('id')).rejects.toMatchObject({ code: 'not_found' });
});

test('the 401 page of a proxy is a server error and not a sign-out', async () => {
  const { api } = await startServer((response) => response.writeHead(401).end('<html>'));
  await expect(api.account.getAccount()).rejects.toMatchObject({ code: 'server_error' });
});

test('the page of a captive portal is not taken for a reply', async () => {
  const { api } = await startServer((response) => response.end('<html>'));
  await expect(api.backup.putRecords({})).rejects.toMatchObject({ code: 'offline' });
});

test('a broken connection is offline', async () => {
  const { api } = await startServer((response) => response.destroy());
  await expect(api.account.getAccount()).rejects.toMatchObject({ code: 'offline' });
});

test('a request without a reply times out after 10 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { api } = await startServer(() => jest.advanceTimersByTime(10_000));
  await expect(api.account.getAccount()).rejects.toMatchObject({ code: 'timeout' });
});

test('an aborted request has its own code', async () => {
  const controller = new AbortController();
  const { api } = await startServer(() => controller.abort());
  await expect(api.backup.getRecords({}, { signal: controller.signal })).rejects.toMatchObject({
    code: 'aborted',
  });
});

test.each([
  ['the current token is reported', 'current', 1],
  ['an earlier token is ignored', 'next', 0],
])('a 401 for %s', async (_description, tokenAtReply, expectedCallCount) => {
  const { api } = await startServer((response) => {
    api.session.token = tokenAtReply;
    replyWith(401, { code: 'not_authenticated', detail: 'Revoked' })(response);
  });
  const listener = jest.fn();
  api.session.subscribeToRejection(listener);
  await expect(api.account.getAccount()).rejects.toMatchObject({ code: 'not_authenticated' });
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('a 204 for the records means that nothing is new', async () => {
  const { api, requests } = await startServer((response) => response.writeHead(204).end());
  expect(await api.backup.getRecords({ since: 0 })).toBeNull();
  expect(requests[0].url).toBe('/backup/records?since=0');
});

test('an upload of a view sends only the bytes of the view', async () => {
  const { api, requests } = await startServer(replyWith(200, {}));
  await api.backup.putFile('id', Uint8Array.of(1, 2, 3, 4).subarray(1, 3), 'checksum');
  expect([...requests[0].body]).toEqual([2, 3]);
});
