// All that Hafs reads otherwise than the marks and the rules say. Words are given by their bare letters.

/** The name of Allah has a long ā that is not written, and a heavy l unless it follows i. */
export const NAME_OF_ALLAH = /للهم?$/;

/** A small sin over a sad means "read s", but in 52:37 Hafs prefers ṣ. */
export const KEEPS_ITS_SAD = /مصيطر/;

/** In 17:7 the printed mushaf has a small waw with a madda before the hamza, which the digital text does not encode. */
export const LACKS_SMALL_WAW = /^ليس(?=ءوا$)/;

/** These start with i although u follows, since their u is only an ending: three nouns, then four imperatives. */
export const STARTS_WITH_I = /^ٱ(سم|بن|مرء|قضو|مشو|مضو|ءتو)/;

/** "O" and "behold" are words of their own, although the mushaf writes them onto the next. */
export const JOINED_PARTICLE = /^[وء]?[يه]ا$/;
