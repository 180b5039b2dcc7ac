import { Gauge, Registry } from 'prom-client';
import type { Store } from '../../db/store';
import { SECOND_MS } from '../../lib/time';
import { findLastEventTime } from '../../models/auditEvents';
import { summarizeDueJobs, summarizeUnfinishedCards, UNFINISHED_STATUSES, type Backlog } from '../../models/backlog';
import { QUEUE_NAMES } from '../../models/jobs';
import { countCardsNearDeadline, countOpenTasks } from '../../models/reviewStatistics';
import { BACKUP_ACTION } from './backup';

interface BacklogMetric {
  name: string;
  help: string;
  label: string;
  labelValues: readonly string[];
  summarize: (store: Store) => Promise<Backlog[]>;
}

const BACKLOG_METRICS: BacklogMetric[] = [
  {
    name: 'deckle_due_jobs',
    help: 'due jobs that no worker holds',
    label: 'queue',
    labelValues: QUEUE_NAMES,
    summarize: summarizeDueJobs,
  },
  {
    name: 'deckle_unfinished_cards',
    help: 'cards that are not yet ready or failed',
    label: 'status',
    labelValues: UNFINISHED_STATUSES,
    summarize: summarizeUnfinishedCards,
  },
];

async function readLastBackupTimestamp(store: Store): Promise<number> {
  return ((await findLastEventTime(store, BACKUP_ACTION))?.getTime() ?? 0) / SECOND_MS;
}

const SCALAR_METRICS = [
  { name: 'deckle_open_tasks', help: 'Number of review tasks that await an answer.', read: countOpenTasks },
  {
    name: 'deckle_cards_near_deadline',
    help: 'Number of cards whose review is about to time out.',
    read: countCardsNearDeadline,
  },
  {
    name: 'deckle_last_backup_timestamp_seconds',
    help: 'When the last backup was completed, or 0 if there is none.',
    read: readLastBackupTimestamp,
  },
];

async function collectBacklog(store: Store, registry: Registry, metric: BacklogMetric): Promise<void> {
  const { name, help } = metric;
  const options = { labelNames: [metric.label], registers: [registry] };
  const count = new Gauge({ name, help: `Number of ${help}.`, ...options });
  const age = new Gauge({ name: `${name}_max_age_seconds`, help: `Age of the oldest of the ${help}.`, ...options });
  const backlogs = await metric.summarize(store);
  for (const labelValue of metric.labelValues) {
    const backlog = backlogs.find((candidate) => candidate.name === labelValue);
    count.labels(labelValue).set(backlog?.count ?? 0);
    age.labels(labelValue).set(backlog ? (store.getNow().getTime() - backlog.oldestAt.getTime()) / SECOND_MS : 0);
  }
}

/** Reads the gauges that describe the whole deployment from MySQL. Every replica reports the same values. */
export async function collectStateMetrics(store: Store): Promise<Registry> {
  const registry = new Registry();
  for (const metric of BACKLOG_METRICS) await collectBacklog(store, registry, metric);
  for (const { name, help, read } of SCALAR_METRICS)
    new Gauge({ name, help, registers: [registry] }).set(await read(store));
  return registry;
}
