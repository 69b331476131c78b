import send from '@fastify/send';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { HASHED_FILE } from '../../tools/web/file-paths';
import { bestVariant } from './find-file';

const VERSIONED_PACK = /\/v\d+\.(json|ttf)(\.gz)?$/;

function cacheControl(path: string): string {
  if (VERSIONED_PACK.test(path) || HASHED_FILE.test(path)) return 'public, max-age=31536000, immutable';
  // A recording's path has no version, so a corrected one must get through.
  return path.endsWith('.mp3') ? 'public, max-age=86400' : 'no-cache';
}

function contentType(path: string): string {
  const type = send.mime.getType(path) ?? 'application/octet-stream';
  return send.isUtf8MimeType(type) ? `${type}; charset=utf-8` : type;
}

/** Answers with `file`, which is published as `path`. */
export async function sendFile(
  request: FastifyRequest,
  reply: FastifyReply,
  path: string,
  file: string,
): Promise<FastifyReply> {
  const asked = request.raw.headers;
  // Android asks for compression even with Range, and cannot inflate part of a stream.
  const plainOnly = asked.range !== undefined || /\.(gz|mp3)$/.test(path);
  const variant = await bestVariant(file, plainOnly ? '' : String(asked['accept-encoding'] ?? ''));

  // `send` marks its ETags weak, and caches resume only with a strong one. Files here are replaced whole, never
  // edited, so size and time do identify the bytes.
  if (String(asked['if-range']).startsWith('"')) asked['if-range'] = `W/${asked['if-range']}`;
  const result = await send(request.raw, encodeURIComponent(variant.file), {
    dotfiles: 'allow',
    contentType: false,
    cacheControl: false,
  });
  reply.code(result.statusCode).headers(result.headers);
  if (result.type !== 'file') return reply.send(result.stream);

  reply.headers({
    etag: result.headers.ETag.replace('W/', ''),
    'cache-control': cacheControl(path),
    vary: 'Accept-Encoding',
  });
  if (result.statusCode === 304) return reply.send();
  if (variant.encoding) reply.header('content-encoding', variant.encoding);
  return reply.type(contentType(path)).send(result.stream);
}
