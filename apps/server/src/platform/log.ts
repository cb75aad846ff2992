import type { FastifyServerOptions } from 'fastify';

export interface LogStream {
  write: (line: string) => void;
}

/** Logs hold no personal data: no addresses, URLs, headers or bodies, and none of an error's extra fields. */
export function loggerOptions(
  level: string,
  stream: LogStream = process.stderr,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
