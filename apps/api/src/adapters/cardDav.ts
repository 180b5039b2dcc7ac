import { exchangeErrors, type CardDavCredentials, type ErrorDefinition } from '@deckle/shared';
import { createAccount, fetchAddressBooks, updateVCard } from 'tsdav';
import { ApiError } from '../lib/apiError';
import { AddressRefusedError, withGuardedFetch, type OutboundPolicy } from './guardedFetch';

export interface AddressBook {
  url: string;
  name: string;
}

export interface CardDavConnection extends CardDavCredentials {
  addressBook: AddressBook;
}

interface DavSession {
  fetch: typeof globalThis.fetch;
  headers: Record<string, string>;
}

/** The paths of the default address books of iCloud, Fastmail and Nextcloud. */
const DEFAULT_ADDRESS_BOOK = /\/(?:card|default|contacts)\/?$/i;

/** Runs `operation` and reports why it failed. Discovery in tsdav hides causes, so they are noted per request. */
function runDavSession<Result>(
  policy: OutboundPolicy,
  { username, password }: CardDavCredentials,
  defaultFailure: ErrorDefinition,
  operation: (session: DavSession) => Promise<Result>,
): Promise<Result> {
  const headers = { authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}` };
  return withGuardedFetch(policy, (guardedFetch) => {
    let failure = defaultFailure;
    const fetch: DavSession['fetch'] = async (url, init) => {
      const response = await guardedFetch(url, init).catch((error: Error) => {
        const isRefused = error.cause instanceof AddressRefusedError;
        failure = isRefused ? exchangeErrors.carddav_address_refused : exchangeErrors.carddav_unreachable;
        throw error;
      });
      if (response.status === 401) failure = exchangeErrors.carddav_credentials_rejected;
      if ([502, 503, 504].includes(response.status)) failure = exchangeErrors.carddav_unreachable;
      return response;
    };
    return operation({ fetch, headers }).catch(() => Promise.reject(new ApiError(failure)));
  });
}

/** Signs in and returns the account's default address book, or else its first. */
export function discoverAddressBook(policy: OutboundPolicy, credentials: CardDavCredentials): Promise<AddressBook> {
  return runDavSession(policy, credentials, exchangeErrors.carddav_address_book_missing, async (session) => {
    const { serverUrl } = credentials;
    const account = await createAccount({ account: { accountType: 'carddav', serverUrl }, ...session });
    const addressBooks = await fetchAddressBooks({ account, ...session });
    const addressBook =
      addressBooks.find(({ url }) => url === serverUrl || url === `${serverUrl}/`) ??
      addressBooks.find(({ url }) => DEFAULT_ADDRESS_BOOK.test(url)) ??
      addressBooks[0];
    if (!addressBook) throw new Error('The account has no address book');
    return { url: addressBook.url.replace(/\/?$/, '/'), name: String(addressBook.displayName ?? '') };
  });
}

/** Writes the contact `uid`. `createContent` receives its stored vCard, which is empty if there is none. */
export function putContact(
  policy: OutboundPolicy,
  account: CardDavConnection,
  uid: string,
  createContent: (storedVCard: string) => string,
): Promise<void> {
  const url = `${account.addressBook.url}${uid}.vcf`;
  return runDavSession(policy, account, exchangeErrors.carddav_save_rejected, async (session) => {
    const stored = await session.fetch(url, { headers: session.headers });
    if (!stored.ok && stored.status !== 404) throw new Error(`GET returned status ${stored.status}`);
    const data = createContent(stored.ok ? await stored.text() : '');
    const response = await updateVCard({ vCard: { url, data }, ...session });
    if (!response.ok) throw new Error(`PUT returned status ${response.status}`);
  });
}
