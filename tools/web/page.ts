import { createHash } from 'node:crypto';

export interface PageOptions {
  /** Absent when the backend is the page's own origin. */
  backendOrigin?: string;
  inlineScript?: string;
}

function contentSecurityPolicy({ backendOrigin, inlineScript }: PageOptions): string {
  const scriptHash = inlineScript && `'sha256-${createHash('sha256').update(inlineScript).digest('base64')}'`;
  const directives = [
    ['default-src', "'self'"],
    ['script-src', "'self'", scriptHash],
    // react-native-web and the toasts write style elements as they run.
    ['style-src', "'self'", "'unsafe-inline'"],
    ['img-src', "'self'", 'data:', 'blob:'],
    // Downloaded recordings and fonts are read through blob: URLs, and a learner's pause may be a data: URL.
    ['font-src', "'self'", 'data:', 'blob:'],
    ['media-src', "'self'", 'data:', 'blob:', backendOrigin],
    ['connect-src', "'self'", 'data:', 'blob:', backendOrigin],
    ['object-src', "'none'"],
    ['base-uri', "'none'"],
    ['form-action', "'none'"],
  ];
  return directives.map((words) => words.filter(Boolean).join(' ')).join('; ');
}

/** The policy goes in the page, not in a header, because only the build knows the backend and any host may serve it. */
export function finishPage(html: string, options: PageOptions): string {
  const policy = `<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy(options)}" />`;
  const script = options.inlineScript ? `<script>${options.inlineScript}</script>` : '';
  return html.replace('<title>', (tag) => policy + tag).replace('</body>', (tag) => script + tag);
}
