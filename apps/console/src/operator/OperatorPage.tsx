import type { StaffMember } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { StatePanel } from '../components/StatePanel';
import { SignedInLayout } from '../session/SignedInLayout';
import { ShortcutButton } from './ShortcutButton';
import { TaskPanel } from './TaskPanel';
import { useTaskQueue } from './useTaskQueue';

export function OperatorPage({ staff }: { staff: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const [{ tasks, undoableTask, emptyReason, answeredCount, isOffline, wasAnswerDiscarded }, queue] = useTaskQueue();
  const [task] = tasks;
  return (
    <SignedInLayout staff={staff} onBeforeSignOut={queue.flushAnswers}>
      {task ? (
        <TaskPanel key={task.id} task={task} queue={queue} />
      ) : (
        <StatePanel title={t(emptyReason ? `queue.${emptyReason}` : 'loading')}>
          {emptyReason && <p className="muted">{t(`queue.${emptyReason}Detail`)}</p>}
        </StatePanel>
      )}
      <div className="status-row">
        <p className="muted">{t('task.answeredCount', { total: answeredCount })}</p>
        <div role="status">
          {undoableTask && (
            <div className="undo-bar">
              {t('task.answered')}
              <ShortcutButton action="undo" onActivate={queue.undoAnswer} />
            </div>
          )}
        </div>
      </div>
      {isOffline && <Banner tone="danger">{t('task.reconnecting')}</Banner>}
      {wasAnswerDiscarded && <Banner tone="notice">{t('task.withdrawn')}</Banner>}
    </SignedInLayout>
  );
}
