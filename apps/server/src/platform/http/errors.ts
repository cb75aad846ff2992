import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode } from '../database/engine';
import type { Platform } from '../platform';
import { Refusal } from '../refusal';

export const MAX_BODY_BYTES = 256 * 1024;

/** Fastify's own refusals, in our form. Their messages may quote the request, so none is passed on. */
function fromFastify(error: FastifyError): Refusal | undefined {
  const refuse = (status: number, reason: string, message: string) =>
    new Refusal(status, { reason, message });
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return refuse(413, 'too_large', `A request can be up to ${MAX_BODY_BYTES / 1024} KB.`);
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return refuse(422, 'wrong_content_type', 'Send the body as application/json.');
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return refuse(422, 'malformed_json', 'The body is not valid JSON.');
  }
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    return refuse(error.statusCode, 'bad_request', 'The request could not be read.');
  }
}

export function errorHandler({ engine }: Platform) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const refusal = error instanceof Refusal ? error : fromFastify(error);
    if (refusal) return reply.code(refusal.status).send(refusal.body);

    request.log.error({ err: error, req: request }, 'A request failed');
    if (engine.isOutage(error) || ['ENOSPC', 'EDQUOT'].includes(errorCode(error))) {
      return reply.code(503).header('retry-after', 5).send({
        reason: 'storage_unavailable',
        message: "The server can't use its storage just now. Try again in a moment.",
      });
    }
    return reply
      .code(500)
      .send({ reason: 'server_error', message: 'Something went wrong on our side. Try again.' });
  };
}
