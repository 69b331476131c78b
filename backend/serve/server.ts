import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import { STATUS_CODES } from 'node:http';
import { FILE_URL, HEALTH_PATH } from '../../tools/web/file-paths';
import { findFile, isPrivatePath } from './find-file';
import { sendFile } from './send-file';

export interface Site {
  contentDir: string;
  webDir?: string;
  tls?: { cert: Buffer; key: Buffer };
}

const answer = (reply: FastifyReply, status: number): FastifyReply =>
  reply.code(status).header('cache-control', 'no-store').type('text/plain').send(`${STATUS_CODES[status]}\n`);

/** Serves two folders and holds no state. It logs no requests, so it keeps no reader's address. */
export function createServer({ contentDir, webDir, tls }: Site): FastifyInstance {
  const folders = webDir ? [contentDir, webDir] : [contentDir];
  const server = fastify({ https: tls ?? null, requestTimeout: 30_000 });

  server.register(helmet, {
    // The page carries the rest of its policy, which names its backend.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: helmet.contentSecurityPolicy.dangerouslyDisableDefaultSrc, frameAncestors: ["'none'"] },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  server.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD'],
    allowedHeaders: ['Range', 'If-Range', 'If-None-Match', 'Cache-Control'],
    exposedHeaders: ['Accept-Ranges', 'Content-Encoding', 'Content-Range', 'ETag'],
    maxAge: 86_400,
  });

  server.setNotFoundHandler((_request, reply) => answer(reply.header('allow', 'GET, HEAD, OPTIONS'), 405));
  server.setErrorHandler<FastifyError>(({ statusCode = 500, message }, _request, reply) => {
    if (statusCode >= 500) console.error(message);
    return answer(reply.removeHeader('content-encoding'), statusCode);
  });

  server.get(HEALTH_PATH, async (_request, reply) =>
    answer(reply, (await findFile([contentDir], '/catalog.json')) ? 200 : 503),
  );
  server.route<{ Params: { '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/*',
    async handler(request, reply) {
      const asked = `/${request.params['*']}`;
      const path = FILE_URL.test(asked) ? asked : '/index.html';
      const file = isPrivatePath(asked) ? undefined : await findFile(folders, path);
      return file ? sendFile(request, reply, path, file) : answer(reply, 404);
    },
  });
  return server;
}

/** Takes no more requests, and gives those under way `graceMs` to finish. A download cut off then can be resumed. */
export async function closeServer(server: FastifyInstance, graceMs: number): Promise<void> {
  // A connection stays open after its last answer unless it is closed as idle.
  const sweep = setInterval(() => server.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => server.server.closeAllConnections(), graceMs);
  await server.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
