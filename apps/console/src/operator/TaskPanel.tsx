import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerForm } from './AnswerForm';
import { CropViewer } from './CropViewer';
import type { LoadedTask, TaskQueue } from './TaskQueue';

export function TaskPanel({ task, queue }: { task: LoadedTask; queue: TaskQueue }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="panel task-panel">
      <h1>{t(`fields.${task.fieldKey}`)}</h1>
      {task.image ? (
        <CropViewer image={task.image} />
      ) : (
        <div className="viewport viewport-failed" role="alert">
          <p>{t('task.cropFailed')}</p>
          <button type="button" onClick={queue.reloadTask}>
            {t('retry')}
          </button>
        </div>
      )}
      <AnswerForm task={task} onSubmit={queue.submitAnswer} />
    </div>
  );
}
