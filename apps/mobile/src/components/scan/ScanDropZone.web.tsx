import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDataLayer } from '../../store/DataProvider';
import { queueScans } from '../../store/scanQueue';
import { createStyles } from '../../theme';
import { EmptyState, useToast } from '..';

// Some systems give HEIC files no media type. The server decides by content.
const IMAGE_SUFFIX = /[./](jpe?g|png|webp|hei[cf])$/i;

/** Calls `onFiles` for files that are dropped on the window or pasted. Returns whether files are being dragged. */
function useIncomingFiles(onFiles: (files: File[]) => void): boolean {
  // dragenter and dragleave fire for each element that the pointer crosses.
  const [dragDepth, setDragDepth] = useState(0);
  const receiveFiles = useEffectEvent((transfer: DataTransfer) => onFiles([...transfer.files]));

  useEffect(() => {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    function addDragListener(
      type: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
      listener?: (transfer: DataTransfer) => void,
    ): void {
      const handleEvent = (event: DragEvent): void => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        listener?.(event.dataTransfer);
      };
      window.addEventListener(type, handleEvent, options);
    }
    function handlePaste({ clipboardData, target }: ClipboardEvent): void {
      // Office programs put a picture of copied text on the clipboard too. In a text field the text is meant.
      const isTextPaste =
        clipboardData?.types.includes('text/plain') && target instanceof Element && target.matches('input, textarea');
      if (clipboardData?.files.length && !isTextPaste) receiveFiles(clipboardData);
    }

    addDragListener('dragenter', () => setDragDepth((depth) => depth + 1));
    addDragListener('dragover');
    addDragListener('dragleave', () => setDragDepth((depth) => Math.max(0, depth - 1)));
    addDragListener('drop', (transfer) => {
      setDragDepth(0);
      receiveFiles(transfer);
    });
    window.addEventListener('paste', handlePaste, options);
    return () => subscription.abort();
  }, []);

  return dragDepth > 0;
}

/** Queues each image that is dropped on the window, or pasted, as a scan into `bookId`. */
export function ScanDropZone({ bookId }: { bookId?: string }): ReactNode {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { showToast, showError } = useToast();
  const { store } = useDataLayer();

  async function queueFiles(files: File[]): Promise<void> {
    const uris = files
      .filter(({ type, name }) => IMAGE_SUFFIX.test(type) || IMAGE_SUFFIX.test(name))
      .map((file) => URL.createObjectURL(file));
    const skippedCount = files.length - uris.length;
    try {
      await queueScans(
        store,
        uris.map((uri) => ({ front: { uri, width: 0, height: 0 } })),
        { bookId },
      );
      const messages = [
        uris.length > 0 && t('drop.added', { count: uris.length }),
        skippedCount > 0 && t('drop.skipped', { count: skippedCount }),
      ];
      showToast(messages.filter(Boolean).join(' '));
    } catch {
      showError(t('saveFailed'));
    } finally {
      uris.forEach((uri) => URL.revokeObjectURL(uri));
    }
  }

  const isDragging = useIncomingFiles((files) => void queueFiles(files));
  if (!isDragging) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.target}>
        <EmptyState icon="cloud-upload-outline" title={t('drop.title')} message={t('drop.message')} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim, pointerEvents: 'none' },
  target: {
    padding: spacing.xl,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderRadius: radius.xl,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
