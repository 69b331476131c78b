/**
 * Matches a URL's path and query when the path names a file. Any other path is a link into the app, valid or not,
 * and is answered with index.html by the server and by the service worker. `/2.255` is a link.
 */
export const FILE_URL = /^[^?]*\.[a-z][a-z0-9]*(\?|$)/i;

export const HEALTH_PATH = '/health';

/** The web build's files that have their content's hash in their name. */
export const HASHED_FILE = /^\/?(_expo\/static|assets)\//;
