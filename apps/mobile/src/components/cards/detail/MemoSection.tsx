import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionSheet,
  Badge,
  Column,
  IconButton,
  ListRow,
  Row,
  Section,
  Text,
  useConfirm,
  useToast,
  type SheetAction,
} from '../..';
import { useBook } from '../../../hooks/useBooks';
import { useCardActions } from '../../../hooks/useCardActions';
import { useCurrentUser } from '../../../hooks/useSession';
import { formatDate } from '../../../i18n';
import type { LocalCard, LocalMemo } from '../../../store/types';
import { spacing } from '../../../theme';
import { MemoDialog } from '../MemoDialog';

export function MemoSection({ card, onAddMemo }: { card: LocalCard; onAddMemo: () => void }): ReactElement {
  const { t } = useTranslation(['cardDetail', 'cards']);
  return (
    <Section title={t('sections.memos')}>
      {card.memos.map((memo) => (
        <MemoRow key={memo.id} card={card} memo={memo} />
      ))}
      <ListRow icon="add-circle-outline" title={t('cards:memo.add')} onPress={onAddMemo} />
    </Section>
  );
}

function MemoRow({ card, memo }: { card: LocalCard; memo: LocalMemo }): ReactElement {
  const { t } = useTranslation(['cardDetail', 'cards', 'common']);
  const confirm = useConfirm();
  const { showError } = useToast();
  const { updateMemo, deleteMemo } = useCardActions();
  const user = useCurrentUser();
  const isAdmin = useBook(card.bookId)?.adminId === user.id;
  const isAuthor = memo.authorId === user.id;
  const [dialog, setDialog] = useState<'menu' | 'edit'>();
  const closeDialog = (): void => setDialog(undefined);
  const authorName = isAuthor ? t('memos.you') : (memo.authorName ?? t('memos.formerMember'));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('memos.deleteTitle'),
      message: t('memos.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteMemo(card.id, memo.id).catch(showError);
  }

  const actions: SheetAction[] = [];
  if (isAuthor) actions.push({ icon: 'create-outline', label: t('cards:memo.edit'), onPress: () => setDialog('edit') });
  if (isAuthor || isAdmin || card.bookId === null) {
    actions.push({ icon: 'trash-outline', label: t('memos.delete'), isDestructive: true, onPress: confirmDeletion });
  }

  return (
    <Row gap="none" style={styles.memo}>
      <Column gap="xs" isFlexible style={styles.text}>
        <Text selectable>{memo.text}</Text>
        <Row gap="sm" isWrapping>
          <Text
            variant="caption"
            color="textMuted"
            style={styles.byline}
          >{`${authorName} · ${formatDate(memo.createdAt)}`}</Text>
          {memo.isPrivate && <Badge icon="lock-closed-outline" label={t('memos.private')} />}
          {memo.isPending && <Badge icon="cloud-upload-outline" label={t('cards:badges.pending')} />}
        </Row>
      </Column>
      {actions.length > 0 && (
        <IconButton icon="ellipsis-horizontal" label={t('memos.actions')} onPress={() => setDialog('menu')} />
      )}
      <ActionSheet isOpen={dialog === 'menu'} title={t('cards:memo.label')} actions={actions} onClose={closeDialog} />
      {dialog === 'edit' && (
        <MemoDialog
          initialText={memo.text}
          onSubmit={(text) => updateMemo(card.id, memo.id, text)}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  memo: { alignItems: 'flex-start' },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  byline: { flexShrink: 1 },
});
