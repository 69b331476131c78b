import ExternalLink from '@lucide/icons/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import type { Credit } from '../../catalog/fields';
import { useTranslation } from '../../i18n/translation';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { ScriptText, Text } from '../../ui/text';
import { space, typeScale } from '../../ui/tokens';

interface CreditSheetProps {
  title: string;
  credit: Credit;
  onClose(): void;
}

/** Whose work a download is, and on what terms. */
export function CreditSheet({ title, credit, onClose }: CreditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { author, publisher, upstreamVersion, terms, notice, url = '' } = credit;
  const facts = [
    [t('downloads.credit.author'), author],
    [t('downloads.credit.publisher'), publisher],
    [t('downloads.credit.version'), upstreamVersion],
    [t('downloads.credit.terms'), terms && t(`downloads.terms.${terms}`)],
  ].filter(([, value]) => value);
  // A catalog must not be able to open anything but a web page.
  const site = /^https?:\/\/([^/]+)/.exec(url)?.[1];
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.facts}>
        {facts.map(([name, value]) => (
          <View key={name} accessible>
            <Text variant="caption" color="inkSoft">
              {name}
            </Text>
            <Text>{value}</Text>
          </View>
        ))}
        {!!notice && (
          <ScriptText language="en" direction="ltr" size={typeScale.caption} leading={1.5} color="inkSoft" selectable>
            {notice}
          </ScriptText>
        )}
        {site && <Button kind="secondary" icon={ExternalLink} label={site} onPress={() => void Linking.openURL(url)} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.md, paddingHorizontal: space.lg } });
