import { addRecognizedCard } from '../../../../dev/recognizedCard';
import { findCard } from '../../src/models/cards';
import { findTask, listCardTasks } from '../../src/models/transcriptionTasks';
import { DEFAULT_REVIEW_POLICY } from '../../src/services/context';
import { createDigitizedCard } from '../crops/digitizedCard';
import { createBlankPhoto } from '../support/cards';
import { createMember, createStaff, generateTotpCode } from '../support/clients';
import { startTestServer } from '../support/testServer';

/** Signs in an operator and adds the requests of the console to the result. */
export async function createOperator(server, options) {
  const staff = await createStaff(server, options);
  const operator = {
    ...staff,
    /** Returns the next task with its stored row as `stored`, or `undefined` on a 204. */
    async leaseTask(heldTasks = []) {
      const response = await staff.api.get('/ops/tasks/next').query({ exclude: heldTasks.map(({ id }) => id).join() });
      if (response.status === 204) return undefined;
      if (response.status !== 200) throw new Error(`GET /ops/tasks/next answered ${response.status}`);
      return { ...response.body, stored: await findTask(server.context, response.body.id) };
    },
    fetchCrop: (task) => staff.api.get(new URL(task.cropUrl).pathname),
    /** By default the answer is the OCR text. */
    sendAnswer: (task, body = { text: task.stored.content.ocrText }) =>
      staff.api.post(`/ops/tasks/${task.id}`).send(body),
    async answerNextTask(body) {
      const task = await operator.leaseTask();
      await operator.sendAnswer(task, body).expect(204);
      return task;
    },
    renewSession: () =>
      staff.api
        .post('/ops/auth/signin')
        .send({ email: staff.email, password: staff.password, totpCode: generateTotpCode(server, staff) })
        .expect(200),
  };
  return operator;
}

/** Starts a server with one member and `operatorCount` active operators, for the enclosing test. */
export async function startScenario(operatorCount, policy = {}) {
  const server = await startTestServer({ reviewPolicy: { ...DEFAULT_REVIEW_POLICY, knownAnswerShare: 0, ...policy } });
  const member = await createMember(server);
  const operators = await Promise.all(Array.from({ length: operatorCount }, () => createOperator(server)));
  const photo = await createBlankPhoto();
  return {
    server,
    member,
    operators,
    addCard: (values, options, owner = member) =>
      addRecognizedCard(server.context, owner.id, photo, createDigitizedCard(values, options)),
    getCard: (cardId) => findCard(server.context, cardId),
    listTasks: (cardId) => listCardTasks(server.context, cardId),
    /** Runs the jobs, and returns the paths of the crops that are still stored. */
    async listCropPaths() {
      await server.runJobs();
      return (await server.context.db.selectFrom('mediaObjects').select('id').where('kind', '=', 'crop').execute()).map(
        ({ id }) => id,
      );
    },
    /** The operators take turns until none gets a task. `answers` replaces the default answer, by OCR text. */
    async drainQueue(answers = {}) {
      const answeredTasks = [];
      for (let previousCount = -1; answeredTasks.length > previousCount;) {
        previousCount = answeredTasks.length;
        for (const operator of operators) {
          const task = await operator.leaseTask();
          if (!task) continue;
          await operator.sendAnswer(task, answers[task.stored.content.ocrText]).expect(204);
          answeredTasks.push({ ...task.stored, operatorId: operator.id });
        }
      }
      return answeredTasks;
    },
  };
}

export function startSoleOperatorScenario(policy) {
  return startScenario(1, { allowsSoleOperator: true, ...policy });
}

/** Returns a field's value and state without its region. */
export function getField({ fields, fieldStates }, fieldKey) {
  const { region, ...state } = fieldStates[fieldKey] ?? {};
  return { value: fields[fieldKey], ...state };
}
