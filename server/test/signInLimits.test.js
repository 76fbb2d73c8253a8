import assert from 'node:assert/strict';
import { test } from 'node:test';
import { installationFor } from './support/cli.js';
import { apiClient } from './support/client.js';
import { serverFor } from './support/server.js';

const email = 'owner@example.com';

const deviceOn = (api, deviceTokens) => ({
  ask: (address = email) =>
    api.post('/auth/code/request', { email: address, birthDate: '1990-05-04', deviceTokens }),
  enter: (code, address = email) => api.post('/auth/code/verify', { email: address, code, deviceTokens }),
});

// It is the right code once in a million.
const WRONG = '000000';

async function useUpTries(device) {
  for (let miss = 0; miss < 20; miss += 1) {
    if (miss % 5 === 0) await device.ask();
    await device.enter(WRONG);
  }
  await device.ask();
}

test('asking again leaves the first code working, and using one ends them all', async (t) => {
  const server = await serverFor(t);
  const device = deviceOn(server.guest);
  await device.ask();
  const first = server.codeFor(email);
  await device.ask();
  const second = server.codeFor(email);

  assert.equal((await device.enter(first)).status, 200);
  assert.deepEqual([(await device.enter(first)).status, (await device.enter(second)).status], [401, 401]);
});

test('spaces and dashes in a code are ignored', async (t) => {
  const server = await serverFor(t);
  const device = deviceOn(server.guest);
  for (const pattern of [' $1 $2 ', '$1-$2', '$1\u00a0–\u00a0$2']) {
    await device.ask();
    assert.equal((await device.enter(server.codeFor(email).replace(/(...)(...)/, pattern))).status, 200);
  }
});

test('a stranger cannot lock out a device that has signed in before, whatever tokens they hold', async (t) => {
  const server = await serverFor(t);
  const newDevice = deviceOn(server.guest);
  async function tokenFor(address) {
    await newDevice.ask(address);
    return (await newDevice.enter(server.codeFor(address), address)).body.deviceToken;
  }
  const [ownersToken, strangersToken] = [await tokenFor(email), await tokenFor('stranger@example.com')];
  const owner = deviceOn(server.guest, [strangersToken, ownersToken]);
  await owner.ask();
  const code = server.codeFor(email);

  const stranger = deviceOn(server.guest, [strangersToken, `${ownersToken.split('.')[0]}.forged`, 'é']);
  await useUpTries(stranger);
  assert.equal((await stranger.ask()).body.error.code, 'too_many_codes');
  assert.equal((await stranger.enter(code)).body.error.code, 'too_many_tries');
  assert.equal((await newDevice.enter(code)).body.error.code, 'too_many_tries');

  assert.equal((await owner.enter(code)).status, 200);
  assert.equal((await owner.ask()).status, 200);
});

test('an operator lifts a lock with the unlock command', async (t) => {
  const installation = await installationFor(t);
  const device = deviceOn(apiClient((await installation.serve()).url));
  await useUpTries(device);
  assert.equal((await device.enter(WRONG)).status, 429);

  assert.match((await installation.run(['unlock', 'nobody@example.com'])).stderr, /has no sign-in limits/);
  assert.equal((await installation.run(['unlock', 'Owner@example.com'])).code, 0);
  assert.deepEqual([(await device.ask()).status, (await device.enter(WRONG)).status], [200, 401]);
});
