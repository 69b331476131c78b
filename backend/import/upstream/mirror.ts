import { join } from 'node:path';
import { listIfPresent, readIfPresent } from '../disk';
import { AbsentError } from '../errors';
import type { Upstream } from './upstream';

/** `{host}/{path}`, except that GitHub's files lie at `github/{owner}/{repository}/{path}`, whatever the commit. */
export function mirrorPath(url: string): string {
  const { hostname, pathname } = new URL(url);
  const segments = pathname.split('/').slice(1).map(decodeURIComponent);
  if (hostname !== 'raw.githubusercontent.com') return join(hostname, ...segments);
  const [owner, repository, , ...path] = segments;
  return join('github', owner, repository, ...path);
}

export function createMirror(dir: string): Required<Upstream> {
  return {
    async read(url) {
      const data = await readIfPresent(join(dir, mirrorPath(url)));
      if (!data) throw new AbsentError(`The mirror has no ${mirrorPath(url)}`);
      return data;
    },
    list: (folderUrl) => listIfPresent(join(dir, mirrorPath(folderUrl))),
  };
}
