import { Suspense, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSetupRequest } from './setup-request';

/** Mounts the audio setup sheet while it is asked for. The shell hands it in, to load with the other screens. */
export function AudioSetupHost({ children }: { children?: ReactNode }): ReactElement | null {
  const open = useStore(useSetupRequest(), (request) => request.open);
  return open ? <Suspense>{children}</Suspense> : null;
}
