import type { ReactElement } from 'react';
import type { PackEntry } from '../../catalog/pack-entry';
import { useTranslation } from '../../i18n/translation';
import { Sheet } from '../../ui/sheet';
import { useServices, useSettings } from '../common/services';
import { PackPicker } from '../downloads/pack-picker';
import { usePack, usePackState, type OpenedPack } from '../downloads/use-pack';

type StudyKind = 'words' | 'tafsir';

/** The reader's pack of a kind. `asked` is set from the moment that its download starts, until it is deleted. */
export function useStudyPack<Kind extends StudyKind>(kind: Kind): OpenedPack<Kind> & { asked?: PackEntry } {
  const id = useSettings((settings) => settings[`${kind}Id`]);
  return { ...usePack(kind, id), asked: usePackState(kind, id)?.entry };
}

interface StudyPackSheetProps {
  kind: StudyKind;
  onChosen(): void;
  onClose(): void;
}

export function StudyPackSheet({ kind, onChosen, onClose }: StudyPackSheetProps): ReactElement {
  const { t } = useTranslation();
  const { packs, settings } = useServices();
  const { asked } = useStudyPack(kind);

  function choose(entry: PackEntry): void {
    void settings.set({ [`${kind}Id`]: entry.id });
    void packs.download(entry);
    onChosen();
  }

  return (
    <Sheet title={t(kind === 'words' ? 'study.meanings' : 'study.chooseTafsir')} onClose={onClose}>
      <PackPicker inline kind={kind} chosenIds={asked ? [asked.id] : []} onPress={choose} />
    </Sheet>
  );
}
