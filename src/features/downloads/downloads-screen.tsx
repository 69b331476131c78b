import Plus from '@lucide/icons/icons/plus';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PackKind } from '../../catalog/pack-entry';
import { findPack, heldPacks } from '../../core/downloads/pack-state';
import { useTranslation } from '../../i18n/translation';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useNavigate } from '../common/routes';
import { Screen } from '../common/screen';
import { useServices } from '../common/services';
import { AudioDownloadsSection } from '../player/audio-downloads-section';
import { PackRow } from './pack-row';
import { useCatalog } from './use-catalog';

function PacksSection({ kind, children }: { kind: PackKind; children?: ReactElement }): ReactElement | null {
  const { t } = useTranslation();
  const { catalog } = useCatalog();
  const entries = useStore(
    useServices().packs,
    useShallow((packs) => heldPacks(packs, kind)),
  );
  if (entries.length === 0 && !children) return null;
  return (
    <Section title={t(`downloads.kinds.${kind}`)}>
      {entries.map((entry) => (
        <PackRow key={entry.id} entry={findPack(catalog, entry) ?? entry} />
      ))}
      {children}
    </Section>
  );
}

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigate();
  return (
    <Screen title={t('settings.downloads')} scroll>
      <PacksSection kind="translation">
        <Row icon={Plus} label={t('downloads.addTranslation')} chevron onPress={() => navigate('Translations')} />
      </PacksSection>
      <AudioDownloadsSection />
      <PacksSection kind="tafsir" />
      <PacksSection kind="words" />
      <PacksSection kind="timings" />
      <PacksSection kind="font" />
    </Screen>
  );
}
