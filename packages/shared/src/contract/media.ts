import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../limits';
import { idSchema, type Endpoint } from './endpoint';

export const mediaEndpoints = {
  getMedia: {
    method: 'get',
    path: '/media/:path',
    summary: "Download an image or an export through a signed URL; the signer's access is checked again",
    access: 'public',
    params: z.object({ path: idSchema }),
    query: z.object({ token: z.string().max(300).default('') }),
    contentType: 'application/octet-stream',
  },
  signMediaUrls: {
    method: 'post',
    path: '/media/urls',
    summary: 'Get short-lived URLs, by path, for the media of cached cards',
    access: 'member',
    body: z.object({ paths: z.array(idSchema).max(MAX_BATCH_SIZE) }),
    response: z.object({ urls: z.record(z.string(), z.string()) }),
  },
} as const satisfies Record<string, Endpoint>;
