// One rule per route of the route table. accessMatrix.test.ts fails on a route that has none.

/** Anyone may call these. A password, a code, a token or a slug in the request is the credential. */
export const PUBLIC_ROUTES = [
  'GET /health/live',
  'GET /health/ready',
  'GET /openapi.json',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/refresh',
  'POST /auth/signout',
  'POST /auth/forgot-password',
  'POST /auth/reset-password',
  'POST /ops/auth/signin',
  'GET /media/:path',
  'GET /s/:token',
  'GET /s/:token/contact.vcf',
  'GET /c/:slug',
  'GET /c/:slug/contact.vcf',
  'GET /c/:slug/photo.jpg',
];

/** Any member may call these. They reach the caller's own data, or what its owner has published. */
export const MEMBER_ROUTES = [
  'POST /auth/signout-all',
  'POST /auth/verify-email',
  'POST /auth/resend-code',
  'GET /account',
  'PATCH /account',
  'DELETE /account',
  'PUT /account/email',
  'PUT /account/work-email',
  'DELETE /account/work-email',
  'PUT /account/password',
  'GET /trash',
  'POST /sync',
  'POST /media/urls',
  'POST /scans/outlines',
  'GET /organisation',
  'POST /organisation',
  'DELETE /organisation',
  'GET /organisation/members',
  'GET /books',
  'POST /books',
  'GET /carddav-account',
  'PUT /carddav-account',
  'DELETE /carddav-account',
  'GET /profile-card',
  'PUT /profile-card',
  'POST /profile-card/slug',
  'PUT /profile-card/photo',
  'DELETE /profile-card/photo',
  'POST /profile-card/scans',
  'POST /profile-card/background',
  'GET /online-cards/:slug',
  'POST /online-cards/:slug/save',
  'GET /expert-profile',
  'PUT /expert-profile',
  'GET /experts',
  'GET /expert-tags',
  'GET /experts/:id',
  'POST /exchange-requests',
  'GET /exchange-requests',
];

/** The statuses for an operator and a supervisor. A task's ID is one that the caller holds no lease on. */
export const STAFF_ROUTES = {
  'POST /ops/auth/signout': [204, 204],
  'GET /ops/auth/session': [200, 200],
  'GET /ops/tasks/next': [204, 403],
  'GET /ops/tasks/:id/crop': [404, 403],
  'POST /ops/tasks/:id': [404, 403],
  'GET /ops/queue': [200, 403],
  'GET /ops/statistics': [403, 200],
  'PATCH /ops/operators/:id': [403, 404],
};

function targetCard(body) {
  return { deniedStatus: 404, createRequest: ({ card }) => ({ params: card, body }) };
}

function targetBook(createRequest = () => ({})) {
  return { deniedStatus: 403, createRequest: (fixture) => ({ params: fixture.book, ...createRequest(fixture) }) };
}

/** The route's `:id` is the resource that `createResource` posts. */
function targetResource(createResource, body) {
  return {
    deniedStatus: 404,
    createRequest: async (fixture) => ({ params: (await createResource(fixture)).body, body }),
  };
}

function postMemo({ owner, card }) {
  return owner.api.post('/memos').send({ cardId: card.id, text: 'memo' });
}

async function postExchangeRequest(requester, expert) {
  for (const { api, email } of [requester, expert]) {
    await api
      .put('/profile-card')
      .send({ fields: { fullName: 'Ada Byron', email }, allowLinking: true })
      .expect(200);
  }
  await expert.api
    .put('/expert-profile')
    .send({ fields: ['Law'], visible: true })
    .expect(200);
  return requester.api.post('/exchange-requests').send({ expertId: expert.id }).expect(201);
}

/** These name a resource. The request succeeds for its owner, and any other member gets `deniedStatus`. */
export const RESOURCE_ROUTES = {
  'GET /cards': targetBook(({ book }) => ({ query: { bookId: book.id } })),
  'POST /cards': targetBook(({ book }) => ({ body: { bookId: book.id, fields: { company: 'Kite' } } })),
  'POST /cards/import': targetBook(({ book }) => ({
    body: { bookId: book.id },
    file: ['file', Buffer.from('Name,Company\nAda,Kite\n')],
  })),
  'POST /exports': targetBook(({ book }) => ({ body: { bookIds: ['personal', book.id], format: 'csv' } })),
  'GET /books/:id': targetBook(),
  'PATCH /books/:id': targetBook(() => ({ body: { name: 'Renamed' } })),
  'DELETE /books/:id': targetBook(),
  'GET /books/:id/members': targetBook(),
  'POST /books/:id/members': targetBook(({ removedMember }) => ({ body: { userId: removedMember.id } })),
  'DELETE /books/:id/members/:userId': targetBook(({ book, owner }) => ({ params: { id: book.id, userId: owner.id } })),
  'GET /cards/:id': targetCard(),
  'PATCH /cards/:id': targetCard({ fields: { title: 'Chef' } }),
  'DELETE /cards/:id': targetCard(),
  'POST /cards/:id/restore': targetCard(),
  'POST /cards/:id/retry': targetCard(),
  'POST /cards/:id/share-email': targetCard({ email: 'friend@example.com' }),
  'POST /cards/:id/share-links': targetCard(),
  'GET /cards/:id/share-links': targetCard(),
  // The owner passes the access check and then learns that no CardDAV account is connected.
  'PUT /cards/:id/online-contact': { ...targetCard(), ownerStatus: 409 },
  'POST /cards/:id/images': {
    deniedStatus: 404,
    createRequest: ({ card, photo }) => ({ params: card, body: { side: 'front' }, file: ['image', photo] }),
  },
  'POST /cards/:id/merge': {
    deniedStatus: 404,
    createRequest: ({ card, otherCard }) => ({ params: card, body: { targetId: otherCard.id } }),
  },
  'POST /cards/transfer': {
    deniedStatus: 404,
    createRequest: ({ card }) => ({ body: { cardIds: [card.id], bookId: 'personal', mode: 'copy' } }),
  },
  'GET /memos': { deniedStatus: 404, createRequest: ({ card }) => ({ query: { cardId: card.id } }) },
  'POST /memos': { deniedStatus: 404, createRequest: ({ card }) => ({ body: { cardId: card.id, text: 'memo' } }) },
  'PATCH /memos/:id': targetResource(postMemo, { text: 'changed' }),
  'DELETE /memos/:id': targetResource(postMemo),
  'GET /exports/:id': targetResource(({ owner, book }) =>
    owner.api.post('/exports').send({ bookIds: [book.id], format: 'csv' }),
  ),
  'DELETE /share-links/:id': targetResource(({ owner, card }) => owner.api.post(`/cards/${card.id}/share-links`)),
  'GET /profile-card/scans/:id': targetResource(({ owner, photo }) =>
    owner.api.post('/profile-card/scans').attach('image', photo, 'card.jpg'),
  ),
  'PATCH /exchange-requests/:id': targetResource(
    ({ owner, anotherMember }) => postExchangeRequest(anotherMember, owner),
    { state: 'declined' },
  ),
  'DELETE /exchange-requests/:id': targetResource(({ owner, removedMember }) =>
    postExchangeRequest(owner, removedMember),
  ),
};
