import type { WebSocket } from 'ws';
import { loadCalls } from '../auth/callers';
import type { Actor, App } from '../context';
import type { Signal } from './publish';

const SESSION_ENDED = 4401;
const MOST_SOCKETS_PER_MEMBER = 20;
// However many changes a rush makes, each socket gets one message in this time, and longer when thousands are open.
const GATHER_MS = 200;
const GATHER_MS_PER_SOCKET = 0.5;

interface Listener {
  actor: Actor;
  socket: WebSocket;
  alive: boolean;
}

export interface Hub {
  join(actor: Actor, socket: WebSocket): void;
  receive(signal: Signal): void;
  /** Drops sockets that no longer answer, and closes those whose session has ended. */
  patrol(): void;
}

/** This server's open sockets. */
export function createHub(app: App): Hub {
  const byMember = new Map<string, Set<Listener>>();
  const forEveryone = new Set<string>();
  const forMember = new Map<string, Set<string>>();
  let gathering = false;

  const listenersOf = (memberIds: Iterable<string>): Listener[] =>
    [...memberIds].flatMap((id) => [...(byMember.get(id) ?? [])]);

  function flush(): void {
    const shared = JSON.stringify({ changed: [...forEveryone] });
    for (const { actor, socket } of listenersOf((forEveryone.size > 0 ? byMember : forMember).keys())) {
      const own = forMember.get(actor.id);
      socket.send(own ? JSON.stringify({ changed: [...forEveryone, ...own] }) : shared);
    }
    forEveryone.clear();
    forMember.clear();
    gathering = false;
  }

  function recheck(listeners: Listener[]): void {
    if (listeners.length === 0) return;
    loadCalls(
      app,
      'id',
      listeners.map(({ actor }) => actor.sessionId),
    ).then(
      (calls) => {
        for (const [index, { socket }] of listeners.entries()) if (!calls[index]) socket.close(SESSION_ENDED);
      },
      (err) => app.log.warn({ err }, 'sockets could not be rechecked'),
    );
  }

  return {
    join(actor, socket) {
      const listener = { actor, socket, alive: true };
      const own = byMember.get(actor.id) ?? new Set();
      if (own.size >= MOST_SOCKETS_PER_MEMBER) return socket.close(1013);
      byMember.set(actor.id, own.add(listener));
      socket.on('pong', () => {
        listener.alive = true;
      });
      socket.on('close', () => {
        own.delete(listener);
        if (own.size === 0) byMember.delete(actor.id);
      });
    },
    receive({ changed = [], memberIds, recheck: sessionsEnded }) {
      if (sessionsEnded) return recheck(listenersOf(memberIds ?? []));
      if (!memberIds) for (const path of changed) forEveryone.add(path);
      for (const id of memberIds ?? []) {
        if (byMember.has(id)) forMember.set(id, new Set([...(forMember.get(id) ?? []), ...changed]));
      }
      if (!gathering) setTimeout(flush, GATHER_MS + byMember.size * GATHER_MS_PER_SOCKET).unref();
      gathering = true;
    },
    patrol() {
      const listeners = listenersOf(byMember.keys());
      for (const listener of listeners) {
        if (listener.alive) listener.socket.ping();
        else listener.socket.terminate();
        listener.alive = false;
      }
      recheck(listeners);
    },
  };
}
