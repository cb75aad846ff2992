import { Refusal } from '@brickbid/domain/contract';
import { MAX_PHOTO_BYTES } from '@brickbid/domain/fields';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../../../package.json';
import { API_PREFIX, forAnyone, type Access, type Api } from './api';

const whoMay = (access: Access = 'public') =>
  access === 'public'
    ? 'No sign-in needed.'
    : access === 'signed_in'
      ? 'For anyone signed in.'
      : `For: ${access.join(', ')}.`;

/** The upload is streamed, so it has no schema of its own to publish. */
const UPLOAD = {
  consumes: ['multipart/form-data'],
  body: {
    type: 'object',
    required: ['file'],
    properties: {
      file: {
        type: 'string',
        format: 'binary',
        description: `A JPEG, PNG or WebP photo of up to ${MAX_PHOTO_BYTES / 2 ** 20} MB.`,
      },
    },
  },
};

/** Publishes every route that is added after it, with its access rule and the form of a refusal. */
export async function publishOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    stripBasePath: false,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'BrickBid', version, description: `Every path is under ${API_PREFIX}.` },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform(route) {
      const access = route.route.config?.access;
      const response = { ...(route.schema.response as object | undefined), '4xx': Refusal };
      const security = access === 'public' ? [] : [{ bearer: [] }];
      const description = [route.schema.description, whoMay(access)].filter(Boolean).join(' ');
      const described = jsonSchemaTransform({
        ...route,
        schema: { ...route.schema, description, security, response },
      });
      const isUpload = route.route.method === 'POST' && route.url === `${API_PREFIX}/photos`;
      return isUpload ? { ...described, schema: { ...described.schema, ...UPLOAD } } : described;
    },
  });

  api.get('/openapi.json', { config: forAnyone, schema: { summary: 'This document' } }, () => api.swagger());
}
