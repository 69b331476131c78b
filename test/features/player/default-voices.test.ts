import { withDefaults } from '../../../src/features/player/default-voices';
import { ENGLISH, RECITER } from '../../core/player/listener';

const SOURCES = [RECITER, ...['fr', 'es', 'es-419', 'en'].map((language) => ({ ...ENGLISH, id: language, language }))];

test.each([
  [['es-MX'], 'es-419'],
  [['es-ES'], 'es'],
  [['kn', 'fr-CA'], 'fr'],
  [['kn'], 'en'],
])('a reader of %j is first offered the audio translation %s', (languages, id) => {
  expect(withDefaults({ mode: 'meaning' }, SOURCES, languages).meaning?.id).toBe(id);
});
