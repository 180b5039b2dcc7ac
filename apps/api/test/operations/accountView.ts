import { hashSha256 } from '../../src/lib/tokens';
import { createClient } from '../support/clients';

const ACCOUNT_PATHS = [
  '/account',
  '/cards',
  '/cards?q=sentinel',
  '/trash',
  '/books',
  '/organisation',
  '/organisation/members',
  '/profile-card',
  '/experts',
  '/exchange-requests',
  '/carddav-account',
];

export async function signInMember(server, { email, password }) {
  const api = createClient(server);
  const { body } = await api.post('/auth/signin').send({ email, password }).expect(200);
  return api.set('Authorization', `Bearer ${body.accessToken}`);
}

/**
 * Signs in and reads everything that the member can see. Returns the responses by path, with no origin or signature
 * in their URLs, and the SHA-256 of each media object that they refer to.
 */
export async function readAccountView(server, login, extraPaths = []) {
  const api = await signInMember(server, login);
  const view = {};

  async function readResource(path) {
    const text = (await api.get(path).expect(200)).text.replaceAll(server.url, '');
    view[path] = JSON.parse(text.replace(/\?token=[^"]+/g, ''));
    for (const [, url, mediaPath] of text.matchAll(/"((\/media\/[^"?]+|\/c\/[^"?]+\.jpg)[^"]*)"/g)) {
      view[mediaPath] ??= hashSha256((await api.get(url).responseType('blob').expect(200)).body).toString('hex');
    }
  }

  for (const path of [...ACCOUNT_PATHS, ...extraPaths]) await readResource(path);
  for (const { id } of view['/books'].items) await readResource(`/books/${id}/members`);
  for (const { id } of view['/cards'].items) {
    await readResource(`/memos?cardId=${id}`);
    await readResource(`/cards/${id}/share-links`);
  }
  return view;
}
