import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Quran Translation',
  slug: 'quran-translation',
  scheme: 'qurantranslation',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
