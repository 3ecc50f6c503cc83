import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { onTestFinished } from 'vitest';

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'club-command-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** Starts the built command, with none of this machine's settings. */
export function clubPortal(args, { env = {}, program = resolve('dist/server/main.js') } = {}) {
  const child = spawn(process.execPath, [program, ...args], { env });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (text) => (output[name] += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(() => stop('SIGKILL'));
  return {
    ended,
    stop,
    async printed(pattern) {
      while (!pattern.test(output.stdout)) {
        if ('code' in (await Promise.race([once(child.stdout, 'data'), ended]))) throw new Error(output.stderr);
      }
      return pattern.exec(output.stdout)[0];
    },
  };
}

export const ADDRESS = /http:\/\/127\.0\.0\.1:\d+/;

export async function request(url, token?, body?) {
  const reply = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  return reply.json();
}

/** A small demo club on the embedded database, and its manager. */
export async function startDemo(data, options = {}) {
  const server = clubPortal(['demo', '--data', data, '--port', '0', '--members', '20'], {
    env: { CLUB_DEMO_PASSWORD: 'demo password', ...options },
  });
  const url = await server.printed(ADDRESS);
  const { token } = await request(`${url}/api/sessions`, undefined, {
    email: 'manager@demo.example',
    password: 'demo password',
  });
  return { server, url, token };
}
