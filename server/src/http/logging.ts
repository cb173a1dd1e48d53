import type {FastifyServerOptions} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Logs no header, query, body or error message: a database error quotes row values. */
export function createLoggerOptions(
  stream: LogStream,
): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: ({method, routeOptions}) => ({method, url: routeOptions.url}),
      err: ({constructor, code, message, stack = ''}) => ({
        type: constructor.name,
        code,
        message: '[redacted]',
        // The stack starts with the lines of the message.
        stack: stack.split('\n').slice(message.split('\n').length).join('\n'),
      }),
    },
  };
}
