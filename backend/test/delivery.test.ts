import { describe, expect, onTestFinished, test } from 'vitest';
import { caller, newParticipant, ok } from './support/client';
import { newDevice } from './support/device';
import { useServer } from './support/test-server';

const server = useServer();

async function runForMinutes(minutes) {
  for (let minute = 0; minute < minutes; minute++) {
    await server.runJobs();
    server.now += 60_000;
  }
  await server.runJobs();
}

/** Someone to send to, the stand-in on the way there, and how that refuses for now or for good. */
const RECIPIENTS = {
  async mail() {
    const { email } = await newParticipant(server);
    const send = () => ok(caller(server.url).post('/auth/request-reset', { email }));
    return { address: email, send, peer: server.mail, refusals: server.mail.refusals, forNow: 451, forGood: 550 };
  },
  async push() {
    const { token, message } = await newDevice(server, {}, 'ios');
    const refusing = {
      refusals: server.relay.errorsByToken,
      forNow: 'TooManyRequests',
      forGood: 'DeviceTokenNotForTopic',
    };
    return { address: token, send: message, peer: server.relay, ...refusing };
  },
};

describe.each(['mail', 'push'])('a %s', (kind) => {
  test('that is taken but never answered is sent once more, and no more', async () => {
    const { address, send, peer } = await RECIPIENTS[kind]();
    peer.beforeAnswer.set(address, () => 'cut');
    await send();
    await runForMinutes(5);
    expect(peer.to(address)).toHaveLength(2);
  });

  test('whose answer is slow arrives once, and holds up no other', async () => {
    const [slow, healthy] = [await RECIPIENTS[kind](), await RECIPIENTS[kind]()];
    const { peer } = slow;
    let answer;
    peer.beforeAnswer.set(slow.address, () => new Promise((resolve) => (answer = resolve)));
    server.log.length = 0;
    await slow.send();
    await expect.poll(() => peer.to(slow.address)).toHaveLength(1);
    server.now += 60_000;
    await healthy.send();
    await expect.poll(() => peer.to(healthy.address)).toHaveLength(1);
    answer();
    await runForMinutes(2);
    expect([peer.to(slow.address).length, server.log]).toEqual([1, []]);
  });

  test('that is refused for good is tried once, and the log says why but not for whom', async () => {
    const { address, send, peer, refusals, forGood } = await RECIPIENTS[kind]();
    refusals.set(address, forGood);
    await send();
    await runForMinutes(3);
    expect(peer.triesFor(address)).toHaveLength(1);
    expect(JSON.parse(server.log.at(-1)).reasons.join()).toContain(String(forGood));
    expect(server.log.join()).not.toContain(address);
  });

  test('that is refused for now is tried until it arrives', async () => {
    const { address, send, peer, refusals, forNow } = await RECIPIENTS[kind]();
    refusals.set(address, forNow);
    await send();
    await runForMinutes(4);
    refusals.delete(address);
    await runForMinutes(2);
    expect([peer.triesFor(address).length, peer.to(address).length]).toEqual([6, 1]);
  });
});

test('a mail whose connection breaks before its text is tried until it arrives', async () => {
  const { address, send, peer } = await RECIPIENTS.mail();
  peer.beforeText.set(address, () => 'cut');
  await send();
  await runForMinutes(4);
  peer.beforeText.delete(address);
  await runForMinutes(1);
  expect(peer.to(address)).toHaveLength(1);
});

describe('a relay that is left with the default of', () => {
  async function iPhoneBehind(setting) {
    const device = await newDevice(server, {}, 'ios');
    const mend = () => void (server.relay.config.ios[setting] = true);
    server.relay.config.ios[setting] = false;
    onTestFinished(mend);
    await device.message();
    await runForMinutes(3);
    mend();
    return device;
  }

  test('ios.enabled drops a push, which is logged and waits until that is mended', async () => {
    const { kindsAt } = await iPhoneBehind('enabled');
    expect(server.log.at(-1)).toContain('ios.enabled is off');
    expect(await kindsAt(server.now + 60_000)).toEqual(['message']);
  });

  test('ios.production calls a good token bad, which is logged and keeps the token', async () => {
    const { kindsAt, change } = await iPhoneBehind('production');
    expect(server.log.at(-1)).toContain('BadDeviceToken');
    await change();
    expect(await kindsAt()).toEqual(['change']);
  });
});
