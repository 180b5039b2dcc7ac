import { createFileTooLargeError, importExportEndpoints, MAX_IMPORT_BYTES, type ImportResult } from '@deckle/shared';
import { useMutation } from '@tanstack/react-query';
import { useDataLayer } from '../store/DataProvider';
import { callApi } from './client';
import { createApiError } from './errors';
import type { Mutation } from './mutations';

export function useImportCards(): Mutation<{ file: Blob; bookId: string; encoding?: string }, ImportResult> {
  const { syncNow } = useDataLayer();
  return useMutation({
    async mutationFn({ file, ...body }) {
      if (file.size > MAX_IMPORT_BYTES) throw createApiError(createFileTooLargeError(MAX_IMPORT_BYTES));
      return callApi(importExportEndpoints.importCards, { file, body });
    },
    // The result is shown while the imported cards are still arriving.
    onSettled: () => void syncNow(),
  });
}
