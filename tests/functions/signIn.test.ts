import { inspect } from 'node:util';
import { requestSignInCode, verifySignInCode } from '@/domain/requests/auth';
import { MINUTE_MS } from '@/domain/time';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();

async function requestCode(email = backend.company.users.luis.email) {
  await backend.request(null, requestSignInCode, { email });
  return backend.standIns.mail.mails[0].subject.slice(0, 6);
}

function verifyCode(code: string) {
  return backend.request(null, verifySignInCode, { email: backend.company.users.luis.email, code });
}

function getIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

test('the mailed code is exchanged for a token with org_id and role claims', async () => {
  const { token } = await verifyCode(await requestCode());

  const payload = JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
  expect(payload).toMatchObject({
    uid: backend.company.users.luis.id,
    claims: { org_id: backend.company.organisation.id, role: 'member' },
  });
});

test('letter case and surrounding spaces in the address are ignored', async () => {
  const { email } = backend.company.users.luis;

  await requestCode(`  ${email.toUpperCase()} `);

  expect(backend.standIns.mail.mails).toMatchObject([{ to: email }]);
});

test('an unknown address is refused', async () => {
  await expect(requestCode('nobody@example.com')).rejects.toMatchObject({
    code: 'unknown_organisation',
  });
});

test('a deactivated member gets no code', async () => {
  await backend.patch('users', backend.company.users.luis.id, { is_active: false });

  await expect(requestCode()).rejects.toMatchObject({ code: 'unknown_organisation' });
});

test('a code does not verify under another server secret', async () => {
  const code = await requestCode();
  backend.server.settings.signInCodeSecret = 'another-secret';

  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_wrong' });
});

test('a code works once', async () => {
  const code = await requestCode();
  await verifyCode(code);

  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('a code expires after ten minutes', async () => {
  const code = await requestCode();
  backend.advanceClock(10 * MINUTE_MS);

  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('a code still works after four wrong attempts', async () => {
  const code = await requestCode();
  for (let attempt = 0; attempt < 4; attempt += 1)
    await verifyCode(getIncorrectCode(code)).catch(() => {});

  await expect(verifyCode(code)).resolves.toHaveProperty('token');
});

test('five concurrent wrong attempts void the code', async () => {
  const code = await requestCode();
  await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(getIncorrectCode(code))));

  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_void' });
});

test('a sixth code within 15 minutes is refused', async () => {
  for (let request = 0; request < 5; request += 1) await requestCode();

  await expect(requestCode()).rejects.toMatchObject({ code: 'rate_limited' });
});

test('fault: a code request succeeds once the SMTP server stops failing mid-message', async () => {
  backend.standIns.mail.isFailing = true;
  await expect(requestCode()).rejects.toThrow('The mail stand-in is set to fail');
  backend.standIns.mail.isFailing = false;

  await expect(verifyCode(await requestCode())).resolves.toHaveProperty('token');
});

test("fault: a failure to sign the token leaves the server's access token out of the error", async () => {
  const cause = { headers: { Authorization: 'Bearer secret' } };
  jest
    .spyOn(backend.server.auth, 'createCustomToken')
    .mockRejectedValue(new Error('signBlob denied', { cause }));

  const error = await verifyCode(await requestCode()).catch((rejection) => rejection);

  expect(error.message).toContain('signBlob denied');
  expect(inspect(error, { depth: null })).not.toContain('Bearer');
});
