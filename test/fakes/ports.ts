import { readGeneratedPiece } from '../../tools/step';
import { fakeAudio } from './audio';
import { fakeClock } from './clock';
import { fakeDevice } from './device';
import { fakeDocuments } from './documents';
import { fakeFiles } from './files';
import { fakeIds } from './ids';
import { fakeNetwork } from './network';
import { fakeShare } from './share';
import { fakeStorage } from './storage';

export const fakePorts = () => ({
  audio: fakeAudio(),
  bundle: { read: readGeneratedPiece },
  clock: fakeClock(),
  device: fakeDevice(),
  documents: fakeDocuments(),
  files: fakeFiles(),
  ids: fakeIds(),
  network: fakeNetwork(),
  share: fakeShare(),
  storage: fakeStorage(),
});

export type FakePorts = ReturnType<typeof fakePorts>;
