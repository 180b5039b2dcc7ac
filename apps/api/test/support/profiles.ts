import { createMember, takeVerificationCode } from './clients';

const PROFILE_FIELDS = { fullName: 'Sarah Miller', company: 'Kite Labs', title: 'Sales Director' };

export async function updateProfile(member, update) {
  return (await member.api.put('/profile-card').send(update).expect(200)).body;
}

/** Signs up a member whose My Card holds their sign-in address, and who consents to linking unless told otherwise. */
export async function createProfileMember(server, { fields, allowLinking = true, ...account } = {}) {
  const member = await createMember(server, account);
  const profile = await updateProfile(member, {
    fields: { ...PROFILE_FIELDS, email: member.email, ...fields },
    allowLinking,
  });
  await server.runJobs();
  return { ...member, profile };
}

export async function createExpert(server, expertise = {}, options = {}) {
  const member = await createProfileMember(server, options);
  await member.api
    .put('/expert-profile')
    .send({ visible: true, ...expertise })
    .expect(200);
  return member;
}

export async function verifyWorkEmail(server, member, email) {
  await member.api.put('/account/work-email').send({ email }).expect(200);
  await member.api
    .post('/auth/verify-email')
    .send({ code: await takeVerificationCode(server, email) })
    .expect(200);
}
