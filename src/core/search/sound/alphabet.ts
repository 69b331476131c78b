/**
 * The sounds that search tells apart, in the families that its index does not. Hamza and ayn are left out, a long or
 * doubled sound counts once, and y and w count as i and u, since no two people write them alike.
 */
const FAMILIES = ['a', 'i', 'u', 'b', 'f', 'tṭ', 'dḍḏzẓ', 'j', 'sṣšṯ', 'hḫ', 'kq', 'ġ', 'r', 'l', 'm', 'n'];

export const SOUNDS = FAMILIES.join('');
export const FAMILY_OF = Array.from(SOUNDS, (sound) => FAMILIES.findIndex((family) => family.includes(sound)));
export const FAMILY_BITS = 4;

/** True of a vowel's place in `SOUNDS`, and of its family. */
export const isVowel = (sound: number): boolean => sound < 3;

// A recited sound is one number: its place in `SOUNDS`, and these flags.
export const SOUND_MASK = 31;
export const ENDS_WORD = 32;
/** It is also the first sound of the next word. */
export const SHARED = 64;
/** It is long, doubled or said twice over. */
export const HELD = 128;
/** It is, or runs into, a y or a w. */
export const GLIDE = 256;
