import assert from 'node:assert/strict';

export function importFile(member, content, parts = {}) {
  return member.api.post('/cards/import').field(parts).attach('file', Buffer.from(content), 'contacts');
}

export async function runExport(server, member, format, bookIds = ['personal']) {
  const { body } = await member.api.post('/exports').send({ bookIds, format }).expect(202);
  await server.runJobs();
  return (await member.api.get(`/exports/${body.id}`).expect(200)).body;
}

export async function downloadFile({ url }) {
  const response = await fetch(url);
  assert.equal(response.status, 200);
  return Buffer.from(await response.arrayBuffer());
}
