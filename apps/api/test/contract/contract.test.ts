import { describe } from 'node:test';
import { createMemoryServer, TEST_VERIFICATION_CODE } from '../../../mobile/test/support/server';
import { takeVerificationCode } from '../support/clients';
import { startTestServer } from '../support/testServer';
import { defineAccountCases } from './accountCases';
import { defineBookCases } from './bookCases';
import { defineCardCases } from './cardCases';
import { createContractClient } from './contractClient';

const apiServer = await startTestServer();
const memoryServer = createMemoryServer();

// The app's tests rely on the in-memory server. Running each case against both keeps it true to the API.
const TARGETS = {
  'the API': {
    sendRequest: (path, init) => fetch(new URL(path, apiServer.url), init),
    getVerificationCode: (email) => takeVerificationCode(apiServer, email),
  },
  "the app's in-memory server": {
    sendRequest: (path, init) => memoryServer.fetch(new URL(path, 'https://api.deckle.test'), init),
    getVerificationCode: () => TEST_VERIFICATION_CODE,
  },
};

for (const [name, target] of Object.entries(TARGETS)) {
  describe(name, () => {
    for (const defineCases of [defineAccountCases, defineCardCases, defineBookCases])
      defineCases(createContractClient(target));
  });
}
