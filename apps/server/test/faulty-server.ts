import { readFileSync } from 'node:fs';
import { runServer } from '../src/cli/run-server';
import { readConfig } from '../src/core/config';
import { openEngine } from '../src/core/database/database';
import { createDice } from '../src/core/demo';
import { openApp } from '../src/open-app';
import { testGateway } from '../src/services/payments/test-gateway';
import { asSendFailure } from '../src/services/send-failure';

// The real server, with a clock that the test moves through a file, and outside services that often time out.
const { CLOCK_FILE, FAULT_SEED, PORT } = process.env;
const dice = createDice(Number(FAULT_SEED));

function timeOutSometimes() {
  if (dice.chance(0.15)) throw new Error('timed out');
}

// A timeout can come before the service has acted, or after.
const flaky =
  (work) =>
  async (...args) => {
    timeOutSometimes();
    const result = await work(...args);
    timeOutSometimes();
    return result;
  };

for (const call of ['charge', 'refund', 'find']) testGateway[call] = flaky(testGateway[call]);
const services = {
  mail: { kind: 'smtp', send: flaky(async () => undefined) },
  push: {
    expo: {
      send: (_club, messages) =>
        flaky(async () => messages.map(() => undefined))().catch((error) => messages.map(() => asSendFailure(error))),
    },
  },
};
const config = readConfig({ data: '.', port: PORT }, { ...process.env, CLUB_LOG_LEVEL: 'debug' });
const app = await openApp(config, await openEngine(config), services, {
  now: () => new Date(readFileSync(CLOCK_FILE, 'utf8')),
});
await runServer(app, async () => console.log(config.publicUrl));
