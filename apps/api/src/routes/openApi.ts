import { errorResponseSchema, type Endpoint } from '@deckle/shared';
import { z } from 'zod';
import { definePublicRoute, STAFF_COOKIE_NAME, type Route } from './route';

function convertSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return jsonSchema;
}

function describeParameters(schema: z.ZodObject | undefined, location: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? convertSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeRequestBody({ body, upload }: Endpoint): object | undefined {
  const schema = body && convertSchema(body, 'input');
  if (!upload) return schema && { content: { 'application/json': { schema } } };
  const file = { type: 'string', contentMediaType: 'application/octet-stream', maxLength: upload.maxBytes };
  const properties = { ...schema?.properties, [upload.fieldName]: file };
  const required = [...(schema?.required ?? []), upload.fieldName];
  return { content: { 'multipart/form-data': { schema: { type: 'object', properties, required } } } };
}

function describeResponses({ response, contentType, status }: Endpoint): object {
  const content = response
    ? { 'application/json': { schema: convertSchema(response, 'output') } }
    : contentType && { [contentType]: {} };
  const canBeEmpty = !content || response?.safeParse(undefined).success;
  return {
    ...(content && { [status ?? 200]: { description: 'Success', content } }),
    ...(canBeEmpty && { 204: { description: 'No content' } }),
    default: { $ref: '#/components/responses/Error' },
  };
}

function describeOperation(endpoint: Endpoint): object {
  const { access } = endpoint;
  return {
    summary: endpoint.summary,
    tags: [endpoint.path.split('/')[1]],
    security: access === 'public' ? [] : [access === 'member' ? { accessToken: [] } : { staffSession: [access] }],
    parameters: [...describeParameters(endpoint.params, 'path'), ...describeParameters(endpoint.query, 'query')],
    requestBody: describeRequestBody(endpoint),
    responses: describeResponses(endpoint),
  };
}

function createOpenApiDocument(routes: Route[]): Record<string, unknown> {
  const paths: Record<string, object> = {};
  for (const { endpoint } of routes) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: describeOperation(endpoint) };
  }
  const errorContent = { 'application/json': { schema: convertSchema(errorResponseSchema, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Deckle API', version: '1' },
    paths,
    components: {
      responses: { Error: { description: 'An error, in the language of Accept-Language', content: errorContent } },
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer' },
        staffSession: { type: 'apiKey', in: 'cookie', name: STAFF_COOKIE_NAME },
      },
    },
  };
}

export function createOpenApiRoute(routes: Route[]): Route {
  let document: Record<string, unknown> | undefined;
  return definePublicRoute(
    {
      method: 'get',
      path: '/openapi.json',
      summary: 'Get the OpenAPI document',
      access: 'public',
      response: z.looseObject({}),
    },
    async () => (document ??= createOpenApiDocument(routes)),
  );
}
