import type { ReviewStatistics } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n';

const PLOT = { left: 48, top: 10, width: 576, height: 190 };
const AXIS_LABEL_HEIGHT = 26;
const HOURS_PER_LABEL = 4;

/** Rounds up to an even multiple of a power of ten, so that the middle grid line is a whole number. */
function getAxisMaximum(maxValue: number): number {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(maxValue / 2)));
  return step * Math.max(1, Math.ceil(maxValue / step));
}

export function ThroughputChart({ throughput }: Pick<ReviewStatistics, 'throughput'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const counts = throughput.map(({ answerCount }) => answerCount);
  const axisMaximum = getAxisMaximum(Math.max(...counts));
  const getY = (count: number): number => PLOT.top + PLOT.height * (1 - count / axisMaximum);
  const columnWidth = PLOT.width / throughput.length;
  const summary = t('supervisor.throughputSummary', { total: counts.reduce((sum, count) => sum + count, 0) });
  return (
    <section className="panel">
      <div>
        <h2>{t('supervisor.throughput')}</h2>
        <p className="muted">{summary}</p>
      </div>
      <svg
        className="chart"
        role="img"
        aria-label={summary}
        viewBox={`0 0 ${PLOT.left + PLOT.width} ${getY(0) + AXIS_LABEL_HEIGHT}`}
      >
        {[0, axisMaximum / 2, axisMaximum].map((count) => (
          <g key={count}>
            <line x1={PLOT.left} x2={PLOT.left + PLOT.width} y1={getY(count)} y2={getY(count)} />
            <text x={PLOT.left - 8} y={getY(count)} textAnchor="end" dominantBaseline="middle">
              {count.toLocaleString(language)}
            </text>
          </g>
        ))}
        {throughput.map(({ hour: timestamp, answerCount }, index) => {
          const hour = new Date(timestamp).toLocaleTimeString(language, { hour: 'numeric' });
          const center = PLOT.left + (index + 0.5) * columnWidth;
          return (
            <g key={timestamp}>
              <title>{t('supervisor.hourDetail', { hour, total: answerCount })}</title>
              <rect
                className="bar-value"
                x={center - columnWidth / 3}
                y={getY(answerCount)}
                width={(2 * columnWidth) / 3}
                height={getY(0) - getY(answerCount)}
                rx={3}
              />
              {index % HOURS_PER_LABEL === 0 && (
                <text x={center} y={getY(0) + 20} textAnchor="middle">
                  {hour}
                </text>
              )}
            </g>
          );
        })}
      </svg>
    </section>
  );
}
