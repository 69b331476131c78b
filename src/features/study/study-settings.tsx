import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../i18n/translation';
import { Row, SwitchRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { useServices, useSettings } from '../common/services';
import { titleOf } from '../downloads/pack-names';
import { PackStatus } from '../downloads/pack-status';
import { StudyPackSheet, useStudyPack } from './study-packs';

export function StudySettings(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { asked } = useStudyPack('words');
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);

  function setWordByWord(wordByWord: boolean): void {
    void settings.set({ wordByWord });
    setChoosing(wordByWord && !asked);
  }

  return (
    <Section title={t('study.title')}>
      <SwitchRow
        label={t('study.wordByWord')}
        detail={t('study.wordByWordDetail')}
        value={useSettings(({ wordByWord }) => wordByWord)}
        onChange={setWordByWord}
      />
      <Row
        label={t('study.meanings')}
        detail={asked ? titleOf(asked).name : t('settings.noTranslation')}
        chevron
        onPress={() => setChoosing(true)}
      />
      {asked && <PackStatus entry={asked} />}
      {choosing && <StudyPackSheet kind="words" onChosen={close} onClose={close} />}
    </Section>
  );
}
