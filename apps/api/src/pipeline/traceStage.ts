import { channel } from 'node:diagnostics_channel';

export interface StageTiming {
  stage: string;
  /** The CPU time of the whole process during the stage. */
  cpuMs: number;
}

/** Publishes a `StageTiming` after each stage of the pipeline. */
export const stageChannel = channel('deckle.pipeline.stage');

export async function traceStage<Result>(stage: string, runStage: () => Promise<Result>): Promise<Result> {
  const startUsage = process.cpuUsage();
  const result = await runStage();
  const { user, system } = process.cpuUsage(startUsage);
  stageChannel.publish({ stage, cpuMs: (user + system) / 1000 } satisfies StageTiming);
  return result;
}
