import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Site } from './server';

export interface Settings extends Site {
  webDir: string;
  port: number;
  host: string;
}

type Environment = Record<string, string | undefined>;

export function readPort(name: string, value: string | undefined): number | undefined {
  const text = value?.trim();
  if (!text) return undefined;
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new Error(`${name} must be from 0 to 65535, not "${text}".`);
  return Number(text);
}

function readTls({ TLS_CERT, TLS_KEY }: Environment): Site['tls'] {
  if (!TLS_CERT && !TLS_KEY) return undefined;
  if (!TLS_CERT || !TLS_KEY) throw new Error('Set both TLS_CERT and TLS_KEY, or neither.');
  return { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
}

export function readSettings(env: Environment): Settings {
  return {
    port: readPort('PORT', env.PORT) ?? 8080,
    host: env.HOST || '0.0.0.0',
    contentDir: resolve(env.CONTENT_DIR || 'content'),
    webDir: resolve(env.WEB_DIR || 'dist'),
    tls: readTls(env),
  };
}
