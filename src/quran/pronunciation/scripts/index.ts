import type { ScriptId } from '../script-ids';
import { bengali } from './bengali';
import { cyrillic } from './cyrillic';
import { devanagari } from './devanagari';
import { gujarati } from './gujarati';
import { kannada } from './kannada';
import { scholarlyLatin, simpleLatin } from './latin';
import { malayalam } from './malayalam';
import type { Script } from './script';
import { tamil } from './tamil';
import { telugu } from './telugu';

export const SCRIPTS: Record<ScriptId, Script> = {
  latin: simpleLatin,
  scholarly: scholarlyLatin,
  kannada,
  devanagari,
  bengali,
  gujarati,
  telugu,
  malayalam,
  tamil,
  cyrillic,
};
