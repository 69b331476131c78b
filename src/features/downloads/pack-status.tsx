import type { ReactElement } from 'react';
import type { PackEntry } from '../../catalog/pack-entry';
import { useServices } from '../common/services';
import { DownloadStatus } from './download-status';
import { titleOf } from './pack-names';
import { usePackState } from './use-pack';

/** Shows nothing unless the pack has been asked for and is not ready. */
export function PackStatus({ entry }: { entry: PackEntry }): ReactElement | null {
  const { packs } = useServices();
  const state = usePackState(entry.kind, entry.id);
  if (!state) return null;
  return (
    <DownloadStatus
      {...state}
      name={titleOf(entry).name}
      onCancel={() => packs.cancel(entry)}
      onResume={() => void packs.resume(entry)}
    />
  );
}
