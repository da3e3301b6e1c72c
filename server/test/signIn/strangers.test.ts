import { DAY_MS } from '@ms-monitoring/core/calendar';
import { expect, test } from 'vitest';
import { CODES_THAT_WORK } from '../../src/auth/signInCodes';
import { isAmong, networkOf } from '../../src/http/network';
import { Refusal } from '../../src/http/refusal';
import { MINUTE_MS } from '../../src/time';
import { newEmail } from '../support/people';
import { refusalOf, standInForFile } from '../support/suite';

const server = await standInForFile({ TRUST_PROXY: '127.0.0.1, 10.0.0.0/24' });

/** Someone who signs in with `email`, whom the proxy names as `forwardedFor`. */
function visitor(email, forwardedFor, deviceProofs?) {
  const call = (name, body) =>
    server.nobody.call(name, { headers: { 'x-forwarded-for': forwardedFor }, body: { email, deviceProofs, ...body } });
  const ask = () => call('requestCode', {});
  const type = (code) => call('verifyCode', { code });
  async function receiveCode() {
    expect((await ask()).status).toBe(200);
    return /code is ([\d ]+)/.exec(server.mails.at(-1).text)[1];
  }
  return { ask, type, receiveCode, signIn: async () => type(await receiveCode()) };
}

async function repeat(times, act) {
  const answers = [];
  for (let index = 0; index < times; index++) answers.push(await act(index));
  return answers;
}

const newProof = async (email) => (await visitor(email, '192.0.2.200').signIn()).body.deviceProof;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('a stranger who asks and guesses all day stops neither another network nor a known device on their own', async () => {
  const email = newEmail();
  const proofs = [await newProof(newEmail()), await newProof(email)];
  const stranger = visitor(email, '192.0.2.1');
  await repeat(4, async () => {
    server.advanceClock(15 * MINUTE_MS);
    await repeat(15, () => stranger.type('000000'));
    await repeat(6, stranger.ask);
  });
  expect([(await stranger.ask()).status, (await stranger.type('000000')).status]).toEqual([429, 429]);

  expect((await visitor(email, '192.0.2.2').signIn()).status).toBe(200);
  expect((await visitor(email, '192.0.2.1', proofs).signIn()).body.deviceProof).toBe(proofs[1]);
  for (const notTheirs of [proofs[0], `x${proofs[1]}`, '']) {
    expect((await visitor(email, '192.0.2.1', [notTheirs]).ask()).status).toBe(429);
  }
});

test("strangers' codes and guesses do not cancel the owner's code", async () => {
  const email = newEmail();
  const owner = visitor(email, '192.0.2.1', [await newProof(email)]);
  const code = await owner.receiveCode();
  await repeat(8, (network) => repeat(10, () => visitor(email, `198.51.100.${network}`).type(otherThan(code))));
  const asked = await repeat(31, (network) => visitor(email, `198.51.100.${network}`).ask());
  expect(asked.slice(-2).map(({ status }) => status)).toEqual([429, 429]);
  expect((await owner.type(code)).status).toBe(200);
  expect((await owner.signIn()).status).toBe(200);
});

test('a code works after the phone has changed networks', async () => {
  const email = newEmail();
  const code = await visitor(email, '192.0.2.1').receiveCode();
  expect((await visitor(email, '2001:db8::1').type(code)).status).toBe(200);
});

test('with any number of networks and known devices, a guesser has less than 1 chance in 2,000 in any 24 hours', async () => {
  const email = newEmail();
  const proofs = await repeat(6, () => newProof(email));
  let guesses = 0;
  const guess = async (byDevice) => {
    const held = byDevice ? [proofs[guesses % proofs.length]] : [];
    const { body } = await visitor(email, `2001:db8:${guesses++}::1`, held).type('000000');
    return body.message === new Refusal('wrongCode').message;
  };
  const round = async (times) => [
    ...(await repeat(times, () => guess(false))),
    ...(await repeat(times / 2, () => guess(true))),
  ];

  // The best plan: open the day's counts, then guess just before they start afresh, and again just after.
  const looked = await round(2);
  server.advanceClock(DAY_MS - 1);
  looked.push(...(await round(60)));
  server.advanceClock(1);
  looked.push(...(await round(60)));

  const triesLookedAt = looked.filter(Boolean).length;
  expect(triesLookedAt).toBe(160);
  expect((triesLookedAt * CODES_THAT_WORK) / 10 ** 6).toBeLessThan(1 / 2000);
});

test('once guessers have used up the tries at short codes, a new device gets a long one', async () => {
  const email = newEmail();
  const owner = visitor(email, '192.0.2.1');
  const short = await owner.receiveCode();
  await Promise.all(
    Array.from({ length: 60 }, (_, network) => visitor(email, `198.51.100.${network}`).type(otherThan(short))),
  );
  expect(refusalOf(await owner.type(short))).toBe('400 wrongCode');
  const long = await owner.receiveCode();
  expect(long).toMatch(/^\d{4} \d{4} \d{4}$/);
  expect((await owner.type(long)).status).toBe(200);
});

test('proxies that write ports leave each sender one network', async () => {
  const email = newEmail();
  const through = (sender, port) => visitor(email, `${sender}:${port}, 10.0.0.7:${port}`).ask();
  const answers = await repeat(7, (index) => through('192.0.2.1', 50_000 + index));
  expect([answers.at(-1).status, (await through('192.0.2.2', 50_000)).status]).toEqual([429, 200]);
});

test.each([
  ['192.0.2.1', ['192.0.2.1:4711', '::ffff:192.0.2.1', '[::ffff:192.0.2.1]:80'], '192.0.2.2'],
  ['2001:db8::1', ['[2001:db8::2]:4711', '[2001:DB8:0:ff::2]', '2001:db8::1:54321'], '2001:db8:1::1'],
  ['unknown', ['_hidden', ''], '192.0.2.1'],
])('%s is one network with %j, and not with %s', (ip, same, other) => {
  expect(same.map((spelling) => networkOf({ ip: spelling }))).toEqual(same.map(() => networkOf({ ip })));
  expect(networkOf({ ip: other })).not.toBe(networkOf({ ip }));
});

test('only the declared proxies are trusted', () => {
  const isProxy = isAmong(['10.0.0.0/24', '::1', '::ffff:192.0.2.1']);
  const proxies = ['10.0.0.9', '::ffff:10.0.0.9', '[::1]:80', '192.0.2.1'];
  expect([...proxies, '10.0.1.9', '::2', '192.0.2.2', 'unknown'].filter(isProxy)).toEqual(proxies);
});
