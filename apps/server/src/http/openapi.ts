import swagger from '@fastify/swagger';
import { errorBodySchema, noContent, nothing, type Route } from '@journal/core';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const binary = z.string().meta({ format: 'binary' });

function success(route: Route): object {
	if (route.result === noContent) return { 204: z.undefined().describe('Done') };
	if (route.produces) return { 200: { content: { [route.produces]: { schema: binary } } } };
	return { 200: route.result };
}

export function documentRoute(route: Route): FastifySchema {
	return {
		summary: route.summary,
		security: route.isPublic ? [] : [{ bearer: [] }],
		...(route.params !== nothing && { params: route.params }),
		...(route.query !== nothing && { querystring: route.query }),
		...(route.body !== nothing && { body: route.body }),
		...(route.consumes && { consumes: [route.consumes], body: z.object({ file: binary }) }),
		response: { ...success(route), default: errorBodySchema },
	};
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
	await app.register(swagger, {
		openapi: {
			openapi: '3.1.0',
			info: { title: 'Couples Journal', version: '1' },
			components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
		},
		transform: jsonSchemaTransform,
	});
	app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
