import type { ReviewStatistics } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n';
import { Bar } from './Bar';

/** One operator for each partition of a card. */
const MIN_OPERATOR_COUNT = 3;

export function QueueDepthChart({ queues }: Pick<ReviewStatistics, 'queues'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLanguage();
  const maxValue = Math.max(...queues.map(({ openTaskCount }) => openTaskCount));
  return (
    <section className="panel">
      <h2>{t('supervisor.queueDepth')}</h2>
      {queues.map(({ language, openTaskCount, operatorCount }) => {
        const isUnderstaffed = operatorCount < MIN_OPERATOR_COUNT;
        return (
          <div key={language} className="queue-row">
            <h3>{t(`cardLanguages.${language}`)}</h3>
            <Bar value={openTaskCount} maxValue={maxValue} label={openTaskCount.toLocaleString(locale)} />
            <p className={isUnderstaffed ? 'caption warning' : 'caption'}>
              {t(isUnderstaffed ? 'supervisor.understaffed' : 'supervisor.operatorCount', { total: operatorCount })}
            </p>
          </div>
        );
      })}
    </section>
  );
}
