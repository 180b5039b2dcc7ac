/**
 * Decodes `bytes` strictly. Throws a RangeError for an unknown `encoding` and a TypeError for invalid bytes.
 * It uses stream mode because Node 20's one-shot mode reads Windows-1252 as Latin-1, which loses €, Š and ’.
 */
export function decodeText(bytes: Uint8Array, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  return decoder.decode(bytes, { stream: true }) + decoder.decode();
}
