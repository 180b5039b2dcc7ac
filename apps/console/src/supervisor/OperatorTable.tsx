import { ACCURACY_WINDOW_DAYS, type OperatorStatistics } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n';
import { AccessButton } from './AccessButton';
import { Bar } from './Bar';

const COLUMNS = ['operator', 'status', 'answers', 'accuracy', 'access'] as const;

function AccuracyBar({ operator }: { operator: OperatorStatistics }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { correctAnswerCount: correct, knownAnswerCount: total } = operator;
  if (total === 0) return <p className="muted">{t('supervisor.notMeasured')}</p>;
  const label = (correct / total).toLocaleString(language, { style: 'percent', maximumFractionDigits: 1 });
  return (
    <>
      <Bar value={correct} maxValue={total} label={label} />
      <p className="caption">{t('supervisor.accuracyDetail', { correct, total })}</p>
    </>
  );
}

function OperatorRow({
  operator,
  maxAnswerCount,
}: {
  operator: OperatorStatistics;
  maxAnswerCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { email, languages, isEnabled, isActive, answerCount } = operator;
  const status = !isEnabled ? 'disabled' : isActive ? 'active' : 'away';
  const languageNames = languages.map((cardLanguage) => t(`cardLanguages.${cardLanguage}`));
  return (
    <tr>
      <th scope="row">
        {email}
        <p className="caption">{new Intl.ListFormat(language, { style: 'narrow' }).format(languageNames)}</p>
      </th>
      <td>
        <span className={`badge badge-${status}`}>{t(`supervisor.${status}`)}</span>
      </td>
      <td>
        <Bar value={answerCount} maxValue={maxAnswerCount} label={answerCount.toLocaleString(language)} />
      </td>
      <td>
        <AccuracyBar operator={operator} />
      </td>
      <td>
        <AccessButton operator={operator} />
      </td>
    </tr>
  );
}

export function OperatorTable({ operators }: { operators: OperatorStatistics[] }): ReactElement {
  const { t } = useTranslation();
  const maxAnswerCount = Math.max(...operators.map(({ answerCount }) => answerCount));
  return (
    <section className="panel table-panel">
      <h2>{t('supervisor.operators')}</h2>
      {operators.length === 0 ? (
        <p className="muted">{t('supervisor.noOperators')}</p>
      ) : (
        <table>
          <thead>
            <tr>
              {COLUMNS.map((column) => (
                <th key={column} scope="col">
                  {t(`supervisor.${column}`, { days: ACCURACY_WINDOW_DAYS })}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {operators.map((operator) => (
              <OperatorRow key={operator.id} operator={operator} maxAnswerCount={maxAnswerCount} />
            ))}
          </tbody>
        </table>
      )}
    </section>
  );
}
