import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Agent, type AgentOptions } from 'node:https';
import { SECOND_MS } from '../lib/time';
import type { MediaStore } from './mediaStore';

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  forcePathStyle: boolean;
  credentials: { accessKeyId: string; secretAccessKey: string };
  tls: AgentOptions;
}

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const SOCKET_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_SOCKET_COUNT = 50;

export function createS3MediaStore({ bucket: Bucket, tls, ...options }: S3Options): MediaStore {
  // Given options and no agent, the SDK sends large bodies through a default agent that ignores `tls`.
  const httpsAgent = new Agent({ ...tls, keepAlive: true, maxSockets: MAX_SOCKET_COUNT });
  const client = new S3({
    ...options,
    // Several S3-compatible services reject the SDK's optional checksum headers. AES-GCM detects corruption instead.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS, httpsAgent },
  });
  return {
    async putObject(path, bytes) {
      await client.putObject({ Bucket, Key: path, Body: bytes });
    },
    async getObject(path) {
      try {
        const { Body } = await client.getObject({ Bucket, Key: path });
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async deleteObject(path) {
      await client.deleteObject({ Bucket, Key: path });
    },
    async *listObjects(prefix) {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix: prefix })) {
        for (const { Key: path, LastModified: modifiedAt } of Contents)
          if (path && modifiedAt) yield { path, modifiedAt };
      }
    },
    async checkHealth() {
      await client.headBucket({ Bucket });
    },
  };
}
