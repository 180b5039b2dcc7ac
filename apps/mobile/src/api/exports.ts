import { exchangeErrors, importExportEndpoints, type ExportJob } from '@deckle/shared';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { shareFile } from '../lib/fileSharing';
import { callApi, downloadBytes } from './client';
import { createApiError, isRejection } from './errors';
import type { BodyMutation, Mutation } from './mutations';

const POLL_INTERVAL_MS = 700;

export function useCreateExport(): BodyMutation<typeof importExportEndpoints.createExport, ExportJob> {
  return useMutation({ mutationFn: (body) => callApi(importExportEndpoints.createExport, { body }) });
}

/** Polls until the export is done or has failed. */
export function useExport(exportId: string): UseQueryResult<ExportJob> {
  return useQuery({
    queryKey: ['export', exportId],
    queryFn: ({ signal }) => callApi(importExportEndpoints.getExport, { params: { id: exportId }, signal }),
    refetchInterval: ({ state }) => state.data?.state === 'queued' && !isRejection(state.error) && POLL_INTERVAL_MS,
  });
}

/** Hands the file at the given index to the share sheet. The export is fetched again because file URLs expire. */
export function useShareExportFile(exportId: string): Mutation<number> {
  return useMutation({
    async mutationFn(fileIndex) {
      const file = (await callApi(importExportEndpoints.getExport, { params: { id: exportId } })).files[fileIndex];
      if (!file) throw createApiError(exchangeErrors.export_not_found);
      await shareFile({ ...file, content: await downloadBytes(file.url) });
    },
  });
}
