import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { forbidden } from '../errors';

function cookieOf({ publicUrl }: Config): { name: string; options: CookieSerializeOptions } {
  const secure = publicUrl.startsWith('https:');
  return {
    name: secure ? '__Host-club-session' : 'club-session',
    options: { path: '/', httpOnly: true, sameSite: 'lax', secure },
  };
}

export function setSessionCookie(config: Config, reply: FastifyReply, token: string, maxAgeMs: number): void {
  const { name, options } = cookieOf(config);
  reply.setCookie(name, token, { ...options, maxAge: maxAgeMs / 1000 });
}

export function clearSessionCookie(config: Config, reply: FastifyReply): void {
  const { name, options } = cookieOf(config);
  reply.clearCookie(name, options);
}

/** The session token that a request carries. A browser adds the cookie by itself, so other sites' pages may not use it. */
export function tokenOf(config: Config, request: FastifyRequest): string | undefined {
  const { authorization, cookie, origin, host, upgrade } = request.headers;
  if (authorization) return /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const token = cookie && request.server.parseCookie(cookie)[cookieOf(config).name];
  if (!token) return undefined;
  const onlyReads = (request.method === 'GET' || request.method === 'HEAD') && !upgrade;
  const ownPage = origin === config.publicUrl || origin === `${request.protocol}://${host}`;
  if (!onlyReads && !ownPage) throw forbidden('This request did not come from the club’s own app.');
  return token;
}
