import type { ReactNode } from 'react';

/** Phones have no drop target. The web twin accepts dropped and pasted images. */
export function ScanDropZone(_props: { bookId?: string }): ReactNode {
  return null;
}
