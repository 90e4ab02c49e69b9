import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json';

export async function describeRoutes(api: FastifyInstance) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wedding Event Guide', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: route.route.config?.open ? { ...schema, security: [] } : schema };
    },
  });
  api.get('/openapi.json', { config: { open: true }, schema: { summary: 'This document' } }, () =>
    api.swagger(),
  );
}
