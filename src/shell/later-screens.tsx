import { createElement, type ComponentType, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { NotLoaded } from '../features/common/not-loaded';
import { Paper } from '../features/common/screen';
import { usePiece } from '../features/common/use-piece';
import { useSheetCode } from '../features/common/use-sheet-code';
import { useSetupRequest } from '../features/player/setup-request';
import { createPieces } from '../quran/pieces';

/** A link to a page or a verse waits for none of these. React's `lazy` would keep a failure, and slow a success. */
export const otherScreens = createPieces(() => import('./other-screens'));

const NAMES = [
  'Tabs',
  'FirstRun',
  'ReaderSearch',
  'Note',
  'Player',
  'Settings',
  'Language',
  'Translations',
  'Downloads',
  'About',
] as const;

export const LATER_SCREENS = NAMES.map((name) => ({
  name,
  component: function LaterScreen(props: object): ReactNode {
    const { value, retry } = usePiece(otherScreens, 0);
    if (value) return createElement(value[name] as ComponentType, props);
    return (
      <Paper>
        <NotLoaded retry={retry} />
      </Paper>
    );
  },
}));

function AudioSetup(): ReactNode {
  const screens = useSheetCode(otherScreens, useSetupRequest().close);
  return screens && <screens.AudioSetup />;
}

export const AudioSetupHost = (): ReactNode => useStore(useSetupRequest(), ({ open }) => open) && <AudioSetup />;
