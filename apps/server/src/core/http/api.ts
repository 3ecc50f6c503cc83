import { errorReply, type ok } from '@club/domain/common/schemas';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { App, Call, Ctx } from '../context';
import { isDiskFull, storageFull } from '../files/disk-space';
import { type Access, admit } from './access';
import { Serialized, serialize } from './serialize';

declare module 'fastify' {
  interface FastifyRequest {
    ctx: Ctx;
  }
}

type Part = z.ZodType | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface Route<Who, Params, Query, Body, Reply> {
  summary: string;
  access: Who;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Left out for a file or a page, which the handler sends itself: `return reply.type(…).send(…)`. */
  reply?: Reply;
}

interface Input<Params, Query, Body> {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<Reply> = Reply extends typeof ok
  ? unknown
  : Reply extends z.ZodType
    ? z.input<Reply> | Serialized
    : unknown;

type AddRoute = <
  Who extends Access,
  Params extends Part = undefined,
  Query extends Part = undefined,
  Body extends Part = undefined,
  Reply extends Part = undefined,
>(
  url: string,
  route: Route<Who, Params, Query, Body, Reply>,
  handle: (ctx: Who extends 'public' ? Ctx : Call, input: Input<Params, Query, Body>) => Promise<Answer<Reply>>,
) => void;

export interface Api {
  get: AddRoute;
  post: AddRoute;
  put: AddRoute;
  patch: AddRoute;
  delete: AddRoute;
  /** This feature's own Fastify scope, for a body parser that only its routes need. */
  server: FastifyInstance;
}

const ACCEPTS_GZIP = /\bgzip\s*(,|$)/;

export function createApi(app: App, server: FastifyInstance, tag: string): Api {
  const adder =
    (method: string): AddRoute =>
    (url, { summary, access, params, query, body, reply: replySchema }, handle) => {
      server.route({
        method,
        url,
        schema: {
          summary,
          description: `Access: ${access}.`,
          tags: [tag],
          security: access === 'public' || access === 'signed-url' ? [] : [{ bearer: [] }],
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(body && { body }),
          response: { ...(replySchema && { 200: replySchema }), default: errorReply },
        },
        onRequest: async (request) => {
          if (method !== 'GET' && isDiskFull(app)) throw storageFull();
          request.ctx = await admit(app, access, request);
        },
        handler: async (request, reply) => {
          const input = { params: request.params, query: request.query, body: request.body, request, reply };
          const answer = await handle(request.ctx as never, input as never);
          if (!replySchema) return reply;
          reply.type('application/json; charset=utf-8').header('cache-control', 'no-store');
          if (!(answer instanceof Serialized))
            return serialize<z.ZodType>(replySchema, answer, request.ctx.club.timeZone);
          const packed = ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '') && answer.gzipped();
          if (packed) reply.header('content-encoding', 'gzip');
          return packed || answer.json;
        },
      });
    };
  return {
    get: adder('GET'),
    post: adder('POST'),
    put: adder('PUT'),
    patch: adder('PATCH'),
    delete: adder('DELETE'),
    server,
  };
}
