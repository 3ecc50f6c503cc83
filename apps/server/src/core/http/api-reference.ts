import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { packagePath } from '../package-path';

const title = 'Sports Club Member Portal';

const description = [
  'Sign in with `POST /api/sessions`, and send its token as a Bearer token.',
  'An error is `{error, message, fields?}` with a stable code. A list is `{items, next}`, paged by `?cursor=`.',
  'Instants carry the club’s offset; a request may leave it out to mean club time. Money is in cents.',
].join('\n\n');

/** Gathers OpenAPI from the routes that are added after this, and shows it at /api/reference. */
export async function describeApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title, description, version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  await server.register(swaggerUi, {
    routePrefix: '/api/reference',
    baseDir: packagePath('dist/server/api-reference'),
    // This layout draws no logo, and the default one is read from a path that the bundle does not have.
    logo: { type: 'image/png', content: '' },
    theme: { title },
    uiConfig: { layout: 'BaseLayout', docExpansion: 'none', filter: true, tagsSorter: 'alpha' },
  });
}
