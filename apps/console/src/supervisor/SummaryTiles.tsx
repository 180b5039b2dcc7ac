import { NEAR_DEADLINE_HOURS, type ReviewStatistics } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n';

export function SummaryTiles({ statistics }: { statistics: ReviewStatistics }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { queues, oldestTaskAgeMinutes: age, nearDeadlineCardCount, operators } = statistics;
  const tiles = [
    { label: t('supervisor.openTasks'), value: queues.reduce((sum, queue) => sum + queue.openTaskCount, 0) },
    {
      label: t('supervisor.oldestTask'),
      value:
        age === null
          ? '–'
          : t(age < 60 ? 'supervisor.shortAge' : 'supervisor.age', { hours: Math.floor(age / 60), minutes: age % 60 }),
    },
    {
      label: t('supervisor.nearDeadline', { hours: NEAR_DEADLINE_HOURS }),
      value: nearDeadlineCardCount,
      isWarning: nearDeadlineCardCount > 0,
    },
    { label: t('supervisor.activeOperators'), value: operators.filter(({ isActive }) => isActive).length },
  ];
  return (
    <dl className="tiles">
      {tiles.map(({ label, value, isWarning }) => (
        <div key={label} className={isWarning ? 'panel tile tone-notice' : 'panel tile'}>
          <dt>{label}</dt>
          <dd>{value.toLocaleString(language)}</dd>
        </div>
      ))}
    </dl>
  );
}
