import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { after } from 'node:test';

const LOGIN = { username: 'ann@dav.example', password: 'stand-in app password' };
const MULTISTATUS = `<multistatus xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:carddav"><response><href>/dav/</href><propstat><prop>
  <current-user-principal><href>/dav/</href></current-user-principal>
  <c:addressbook-home-set><href>/dav/</href></c:addressbook-home-set>
  <resourcetype><collection/><c:addressbook/></resourcetype><displayname>Contacts</displayname>
</prop><status>HTTP/1.1 200 OK</status></propstat></response></multistatus>`;

/** Serves `handleRequest` on loopback until the test ends, and returns the port. */
export async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return server.address().port;
}

/** One address book that is also its own principal. The protocol itself is tested against Radicale in test-hosting. */
export async function startCardDavStandIn() {
  const vCardsByPath = new Map();
  const port = await startHttpServer(async (request, response) => {
    const { method, url, headers } = request;
    if (headers.authorization !== `Basic ${btoa(`${LOGIN.username}:${LOGIN.password}`)}`)
      return response.writeHead(401).end();
    if (method === 'PROPFIND') return response.writeHead(207, { 'Content-Type': 'text/xml' }).end(MULTISTATUS);
    if (method === 'PUT') vCardsByPath.set(url, await text(request));
    response.writeHead(vCardsByPath.has(url) ? 200 : 404).end(vCardsByPath.get(url));
  });
  return { credentials: { ...LOGIN, serverUrl: `http://127.0.0.1:${port}` }, vCardsByPath };
}
