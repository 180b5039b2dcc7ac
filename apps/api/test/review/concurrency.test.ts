import { isFinalStatus } from '@deckle/shared';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../src/lib/time';
import { findCard } from '../../src/models/cards';
import { listCardTasks } from '../../src/models/transcriptionTasks';
import { DEFAULT_REVIEW_POLICY } from '../../src/services/context';
import { LEASE_DURATION_MS } from '../../src/services/review/leasing';
import { addRecognizedCard } from '../../../../dev/recognizedCard';
import { createDigitizedCard, SARAH } from '../crops/digitizedCard';
import { createBlankPhoto } from '../support/cards';
import { createMember } from '../support/clients';
import { startTestServer } from '../support/testServer';
import { createOperator } from './scenario';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT || 8);
const EDITED_VALUES = { fullName: 'Edited Name', company: 'Edited Company', title: 'Edited Title', phone: '999 9999' };
const ANSWERS = [
  undefined,
  undefined,
  undefined,
  { text: '11' },
  { text: '11' },
  { text: '22' },
  { isUnreadable: true },
  { isFalsePositive: true },
  { text: '33', fieldKey: 'title' },
];

const actionArbitrary = fc.oneof(
  {
    weight: 30,
    arbitrary: fc.record({ type: fc.constant('work'), index: fc.nat(), answer: fc.constantFrom(...ANSWERS) }),
  },
  { weight: 12, arbitrary: fc.record({ type: fc.constant('lease'), index: fc.nat() }) },
  {
    weight: 6,
    arbitrary: fc.record({ type: fc.constant('answerLate'), index: fc.nat(), answer: fc.constantFrom(...ANSWERS) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      index: fc.nat(),
      fieldKey: fc.constantFrom(...Object.keys(EDITED_VALUES)),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('delete'), index: fc.nat() }) },
);
/** The actions of a round run concurrently. The pauses let leases expire, and add up to less than a session's life. */
const roundsArbitrary = fc.array(fc.array(actionArbitrary, { minLength: 6, maxLength: 14 }), {
  minLength: 6,
  maxLength: 6,
});
const pausesArbitrary = fc.shuffledSubarray([0, 0, 0, 3 * MINUTE_MS, LEASE_DURATION_MS, LEASE_DURATION_MS], {
  minLength: 6,
});

// The clock stands still within a round, so that the expiry of each lease is known exactly.
let now = Date.now();
const server = await startTestServer({
  getNow: () => new Date(now),
  reviewPolicy: { ...DEFAULT_REVIEW_POLICY, knownAnswerShare: 0 },
});
const photo = await createBlankPhoto();

function assertStatus(response, ...expectedStatuses) {
  assert.ok(expectedStatuses.includes(response.status), `Unexpected status ${response.status}`);
  return response;
}

/** Performs actions through the API, and checks each lease against what the responses have shown so far. */
function createSimulation({ owner, operators, cardIds, tasksById }) {
  const leasesByTask = new Map();
  const seenPartitions = new Map();
  const pastLeases = [];
  const edits = [];

  async function leaseTask(operator, isPreloading) {
    const heldLeases = [...leasesByTask.values()].filter(
      (lease) => isPreloading && lease.operator === operator && lease.expiresAt > now,
    );
    const response = await operator.leaseTask(heldLeases.map(({ task }) => task));
    if (!response) return undefined;
    const stored = tasksById.get(response.id);
    const key = `${operator.id} ${stored.cardId}`;
    assert.equal(
      seenPartitions.get(key) ?? stored.partitionNumber,
      stored.partitionNumber,
      'An operator saw two partitions',
    );
    seenPartitions.set(key, stored.partitionNumber);

    const previous = leasesByTask.get(stored.id);
    const ownLease = pastLeases.findLast((lease) => lease.operator === operator && lease.task.id === stored.id);
    if (ownLease && (ownLease.expiresAt > now || ownLease.answeredAt === now)) return ownLease;
    assert.ok(!previous || previous.answeredAt || previous.expiresAt <= now, 'A task was leased twice at once');
    const lease = { operator, task: { ...response, stored }, expiresAt: now + LEASE_DURATION_MS };
    leasesByTask.set(stored.id, lease);
    pastLeases.push(lease);
    return lease;
  }

  async function answerLease(lease, answer) {
    if (!lease) return;
    for (const other of pastLeases)
      if (other.operator === lease.operator && other.task.id === lease.task.id) other.answeredAt = now;
    assertStatus(await lease.operator.sendAnswer(lease.task, answer), 204, 404);
  }

  async function performAction({ type, index, answer, fieldKey }) {
    const operator = operators[index % operators.length];
    const cardId = cardIds[index % cardIds.length];
    if (type === 'lease') await leaseTask(operator, true);
    if (type === 'work') await answerLease(await leaseTask(operator, false), answer);
    if (type === 'answerLate') await answerLease(pastLeases[index % pastLeases.length], answer);
    if (type === 'delete') await owner.api.delete(`/cards/${cardId}`).expect(204);
    if (type !== 'edit') return;
    const response = await owner.api
      .patch(`/cards/${cardId}`)
      .send({ fields: { [fieldKey]: EDITED_VALUES[fieldKey] } });
    if (assertStatus(response, 200, 404).ok) edits.push({ cardId, fieldKey });
  }

  return { performAction, edits, pastLeases };
}

test('under concurrent requests no operator sees two partitions, no task has two leases, and every card ends final', async () => {
  let leaseCount = 0;
  const counts = fc.record({
    operatorCount: fc.integer({ min: 2, max: 6 }),
    cardCount: fc.integer({ min: 1, max: 4 }),
  });
  const property = fc.asyncProperty(
    counts,
    roundsArbitrary,
    pausesArbitrary,
    async ({ operatorCount, cardCount }, rounds, pauses) => {
      const owner = await createMember(server, { isVerified: false });
      const operators = await Promise.all(Array.from({ length: operatorCount }, () => createOperator(server)));
      const cardIds = await Promise.all(
        Array.from({ length: cardCount }, () =>
          addRecognizedCard(server.context, owner.id, photo, createDigitizedCard(SARAH)),
        ),
      );
      const tasks = (await Promise.all(cardIds.map((cardId) => listCardTasks(server.context, cardId)))).flat();
      const simulation = createSimulation({
        owner,
        operators,
        cardIds,
        tasksById: new Map(tasks.map((task) => [task.id, task])),
      });

      for (const [index, actions] of rounds.entries()) {
        await Promise.all([server.runJobs(), ...actions.map(simulation.performAction)]);
        now += pauses[index];
      }
      // This also takes the run's operators out of the pool.
      now += 8 * DAY_MS;
      await server.runJobs();

      for (const cardId of cardIds) {
        assert.ok(isFinalStatus((await findCard(server.context, cardId)).status));
        assert.deepEqual(await listCardTasks(server.context, cardId), []);
      }
      for (const { cardId, fieldKey } of simulation.edits)
        assert.equal((await findCard(server.context, cardId)).fields[fieldKey], EDITED_VALUES[fieldKey]);
      for (const { cropPath } of tasks) assert.equal(await server.context.mediaStore.getObject(cropPath), undefined);
      leaseCount += simulation.pastLeases.length;
    },
  );
  await fc.assert(property, { seed: 4, numRuns: RUN_COUNT, endOnFailure: true });
  assert.ok(leaseCount >= 5 * RUN_COUNT, `Only ${leaseCount} leases were granted`);
  assert.deepEqual(
    server.logLines.filter((line) => line.includes('"error"')),
    [],
  );
});
