import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { MAX_PHOTO_BYTES } from '@brickbid/domain/fields';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode } from '../database/engine';
import type { Platform } from '../platform';
import { notFound, Refusal } from '../refusal';

export const MAX_BODY_BYTES = 256 * 1024;

const DISK_TROUBLE = ['ENOSPC', 'EDQUOT', 'EFBIG', 'EROFS', 'EIO', 'ESTALE'];

const refuse = (status: number, reason: string, message: string) => new Refusal(status, { reason, message });

export const photoTooLarge = () =>
  refuse(413, 'too_large', `A photo can be up to ${MAX_PHOTO_BYTES / 2 ** 20} MB.`);

/** Node's and Fastify's own refusals, in our form. Their messages may quote the request, so none is passed on. */
function inOurForm(code: string, status = 400): Refusal {
  switch (code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return refuse(413, 'too_large', `A request can be up to ${MAX_BODY_BYTES / 1024} KB.`);
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return refuse(422, 'wrong_content_type', 'Send the body as application/json.');
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return refuse(422, 'malformed_json', 'The body is not valid JSON.');
    case 'FST_ERR_BAD_URL':
      return refuse(400, 'bad_url', 'The address has a % that does not start a valid escape.');
    case 'FST_ERR_MAX_PARAM_LENGTH':
      return notFound('record');
    case 'HPE_HEADER_OVERFLOW':
      return refuse(431, 'too_large', `The address and headers can be up to ${maxHeaderSize / 1024} KB.`);
    case 'ERR_HTTP_REQUEST_TIMEOUT':
      return refuse(408, 'too_slow', 'The request took too long to arrive. Try again.');
    default:
      return refuse(status, 'bad_request', 'The request could not be read.');
  }
}

const send = (reply: FastifyReply, { status, body }: Refusal): void => void reply.code(status).send(body);

/** For what never reaches a route: an address that the router can't read. */
export function refuseAddress(error: FastifyError, _: FastifyRequest, reply: FastifyReply): void {
  send(reply, inOurForm(error.code));
}

/** For what never becomes a request, and so has no reply to send on. */
export function refuseConnection(error: ConnectionError, socket: Socket): void {
  const { status, body } = inOurForm(error.code);
  const json = JSON.stringify(body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`,
    'content-type: application/json; charset=utf-8',
    `content-length: ${Buffer.byteLength(json)}`,
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${json}`);
  socket.destroy();
}

export function errorHandler({ engine }: Platform) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    if (error instanceof Refusal) return send(reply, error);
    const { statusCode = 500 } = error;
    if (statusCode >= 400 && statusCode < 500) return send(reply, inOurForm(error.code, statusCode));

    request.log.error({ err: error, req: request }, 'A request failed');
    if (engine.isOutage(error) || DISK_TROUBLE.includes(errorCode(error))) {
      const message = "The server can't use its storage just now. Try again in a moment.";
      return send(reply.header('retry-after', 5), refuse(503, 'storage_unavailable', message));
    }
    send(reply, refuse(500, 'server_error', 'Something went wrong on our side. Try again.'));
  };
}
