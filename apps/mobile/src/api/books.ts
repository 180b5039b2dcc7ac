import { bookEndpoints, type BookMember, type SharedBook } from '@deckle/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { useSyncedMutation, type Mutation } from './mutations';

const MEMBERS_KEY = ['bookMembers'];

interface Membership {
  bookId: string;
  userId: string;
}

async function fetchBookMembers(bookId: string, signal: AbortSignal, cursor?: string): Promise<BookMember[]> {
  const request = { params: { id: bookId }, query: { cursor, limit: 1000 }, signal };
  const { items, nextCursor } = await callApi(bookEndpoints.listBookMembers, request);
  return nextCursor ? [...items, ...(await fetchBookMembers(bookId, signal, nextCursor))] : items;
}

export function useBookMembers(bookId: string): UseQueryResult<BookMember[]> {
  return useQuery({ queryKey: [...MEMBERS_KEY, bookId], queryFn: ({ signal }) => fetchBookMembers(bookId, signal) });
}

export function useCreateBook(): Mutation<{ name: string }, SharedBook> {
  return useSyncedMutation((body) => callApi(bookEndpoints.createBook, { body }));
}

export function useRenameBook(): Mutation<{ bookId: string; name: string }, SharedBook> {
  return useSyncedMutation(({ bookId, name }) =>
    callApi(bookEndpoints.renameBook, { params: { id: bookId }, body: { name } }),
  );
}

export function useDeleteBook(): Mutation<{ bookId: string }> {
  return useSyncedMutation(({ bookId }) => callApi(bookEndpoints.deleteBook, { params: { id: bookId } }));
}

export function useAddBookMember(): Mutation<Membership, BookMember> {
  return useSyncedMutation(
    ({ bookId, userId }) => callApi(bookEndpoints.addBookMember, { params: { id: bookId }, body: { userId } }),
    MEMBERS_KEY,
  );
}

export function useRemoveBookMember(): Mutation<Membership> {
  return useSyncedMutation(
    ({ bookId, userId }) => callApi(bookEndpoints.removeBookMember, { params: { id: bookId, userId } }),
    MEMBERS_KEY,
  );
}
