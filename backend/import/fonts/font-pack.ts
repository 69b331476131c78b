import { readPackageFile } from '../../../tools/source/packages';
import type { PackJob } from '../import-packs';
import type { Font } from './fonts';

const fromPackage = ({ id }: Font, path: string): Buffer => readPackageFile(`@expo-google-fonts/${id}/${path}`);

export const readFontFile = (font: Font): Buffer =>
  fromPackage(font, `400Regular/${font.family.replaceAll(' ', '')}_400Regular.ttf`);

const LICENCE = 'Licensed under the SIL Open Font License, Version 1.1: https://openfontlicense.org';

/** Publishes the file unchanged. The first line of its licence is its copyright notice. */
export const fontJob = (font: Font): PackJob => ({
  kind: 'font',
  id: font.id,
  terms: 'open',
  read: async () => [readFontFile(font), fromPackage(font, 'LICENSE_FONT')],
  build: ([file, licence]) => ({
    entry: {
      id: font.id,
      kind: 'font',
      language: 'und',
      label: font.family,
      credit: {
        author: 'The Noto Project Authors',
        url: 'https://notofonts.github.io',
        notice: `${licence.toString().split(/\r?\n/)[0]}\n${LICENCE}`,
        terms: 'open',
      },
    },
    render: () => file,
  }),
});
