import { authEndpoints, errorResponseSchema } from '@deckle/shared';
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { createEmailAddress, PASSWORD } from '../support/clients';

function createForm(parts) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) form.append(name, value);
  return form;
}

/** Asserts that `request` fails with the status, code and English message of the error `definition`. */
export function assertFails(request, { status, code, en }) {
  return assert.rejects(request, { status, code, message: en });
}

/** Calls endpoints of `target`, and checks the status and the schema of each response against its definition. */
export function createContractClient(target) {
  async function call(endpoint, { params, query, body, file } = {}, accessToken) {
    const path = endpoint.path.replace(/:(\w+)/g, (_, name) => params[name]);
    const response = await target.sendRequest(`${path}?${new URLSearchParams(query)}`, {
      method: endpoint.method.toUpperCase(),
      headers: {
        'X-Forwarded-For': `192.0.2.${randomInt(256)}`,
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(body && !file && { 'Content-Type': 'application/json' }),
      },
      body: file ? createForm({ ...body, [endpoint.upload.fieldName]: new Blob([file]) }) : JSON.stringify(body),
    });
    if (!response.ok)
      throw Object.assign(new Error(), errorResponseSchema.parse(await response.json()), { status: response.status });
    assert.equal(response.status, endpoint.response ? (endpoint.status ?? 200) : 204);
    return endpoint.response?.parse(await response.json());
  }

  async function createMember(domain) {
    const email = createEmailAddress(domain);
    const session = await call(authEndpoints.signUp, { body: { email, password: PASSWORD, displayName: 'Ada Byron' } });
    const callAsMember = (endpoint, input) => call(endpoint, input, session.accessToken);
    await callAsMember(authEndpoints.verifyEmail, { body: { code: await target.getVerificationCode(email) } });
    return { ...session, email, id: session.user.id, call: callAsMember };
  }

  return { call, createMember, download: (url) => target.sendRequest(url) };
}
