import type { Marks } from '../../judge/marks';

/**
 * What is known about each source, by its id. Model-labelled. Where two verses share a text, naming the wrong one here
 * lets the other stand. "Merged" verses hold a neighbour's text as well as their own.
 */
export const FINDINGS: Readonly<Record<string, Marks>> = {
  'bg-qul': { withhold: '20:118 23:21 46:17 56:40' }, // Merged; two cut short; holds 56:14.
  'bn-muhiuddin': {
    // Four are cut short. The rest have lost letters to cut HTML entities.
    withhold: `2:71 2:140 3:155 6:152
      2:230 3:97 3:125 5:9 5:64 6:83 6:151 9:28 9:86 10:83 11:40 12:76 13:4 16:5 16:7 16:44 17:59 17:111 18:95 20:59
      20:96 22:3 22:41 23:68 23:71 23:88 24:55 24:60 26:211 27:19 27:64 28:40 28:46 28:71 30:18 40:3 46:15 47:4 51:34
      52:48 59:23 65:6 82:19`,
  },
  'bs-rwwad': { withhold: '5:104' }, // Holds 2:170.
  'ceb-rwwad': { withhold: '18:107 39:26' }, // Hold 18:108 and 39:25.
  'ckb-bamoki': { withhold: '3:2 3:87 7:19 20:8 11:31 16:56 43:88' }, // Hold 3:3, 3:88, 2:35, 27:26; two cut; merged.
  'cs-hrbek': { withhold: '4:46 4:172-173 23:27-28 33:3-6 38:74-75 30:18 56:2 56:13' }, // Cut or split; "#NÁZEV?".
  'dag-gutubu': { withhold: '2:33 25:50 50:45 78:16 80:30 88:21-26 89:1-15' }, // Three cut short; one text; a shift.
  'dv-president': { grouped: true },
  'es-419-garcia': { sound: '37:119' }, // "Su" is both "his" and "their".
  'es-419-noor': { sound: '74:27 104:5' }, // Gives two names of Hell alike.
  'es-noor': { sound: '74:27 104:5' }, // Gives two names of Hell alike.
  'ff-rwwad': { withhold: '56:40 85:17' }, // Hold 56:14 and 79:15.
  'fr-rashid': { sound: '7:125 26:50' }, // The same answer, told twice.
  'gu-omari': { withhold: '3:30' }, // Holds 3:29.
  'ha-gummi': { withhold: '2:23 6:136 35:31 27:48-55' }, // Holds 2:24; two cut short; a shift that ends in 7:81's text.
  'he-darussalam': { withhold: '16:19-20 34:14' }, // Split so that 16:20 says of God what is said of idols; cut short.
  'hr-rwwad': { withhold: '5:104 98:1' }, // Holds 2:170; cut short.
  'it-sharif': { withhold: '15:85 20:117' }, // Cut short; starts twice.
  'ja-saeedsato': { withhold: '33:13 37:67 40:2' }, // Cut short; a stray sentence; holds 39:1.
  'kk-altay': {
    // Five hold a neighbour's text and 2:67 only a comment; five are merged; six are cut short.
    withhold: '2:67-68 2:128 12:54 14:2 114:3 5:24 6:54 28:71 37:18 37:140 5:47 6:136 14:51 16:24 16:27 20:134',
  },
  'km-cambodia': { withhold: '2:273 23:78 25:56 26:35 29:37' }, // Merged; hold 67:23, 21:107, 7:110 and 7:91.
  'ko-choi': { withhold: '40:45' }, // Holds 40:46.
  'ln-zakaria': { withhold: '26:87-100' }, // A page heading, then a shift.
  'lt-rwwad': { withhold: '39:45 46:28' }, // Holds 17:46; cut short.
  'luy-center': { withhold: '18:38' }, // Holds 18:37.
  'mdh-rwwad': { withhold: '54:28 91:13' }, // Hold 54:4 and 114:6.
  'mg-rwwad': { withhold: '13:9 15:1' }, // Hold 64:18 and 12:1.
  'mk-group': { withhold: '21:36' }, // Cut short.
  'ml-abdulhameed': { withhold: '34:1' }, // Lacks a clause.
  'mos-rwwad': { withhold: '6:102 40:67 56:46' }, // Lacks a clause; hold 40:68 and 56:50.
  'mr-ansari': { withhold: '2:74' }, // Lacks a clause.
  'mrw-qul': { withhold: '38:42' }, // Cut short.
  'nb-berg': { withhold: '10:102 16:51 12:1' }, // Two cut short; holds 26:2.
  'nl-center': { withhold: '4:163 29:5 37:119' }, // Lacks its start; hold 30:33 and 37:108.
  'nqo-dayyan': { withhold: '11:50 16:49' }, // Hold 7:65 and 49:16.
  'om-ababor': { withhold: '5:103' }, // Holds 12:54.
  'pa-arif': { withhold: '4:174' }, // Holds 4:173.
  'ps-rwwad': { withhold: '6:8 10:34 38:1' }, // Holds 6:7; two cut short.
  'pt-nasr': { withhold: '42:4' }, // Holds 22:64.
  'rn-gehiti': { withhold: '40:2' }, // Holds 39:1.
  'ro-project': { sound: '37:119' }, // 37:119 has no "him" or "them" to tell it from 37:78.
  'ru-kuliev': { withhold: '46:2' }, // Holds 40:2.
  'rw-assoc': { withhold: '50:31' }, // Holds 26:90.
  'si-mahir': { withhold: '2:162 4:10 18:16' }, // Each holds the verse before.
  'sv-bernstrom': { withhold: '2:217 22:40 38:1' }, // Cut short.
  'sw-rwwad': { withhold: '24:55' }, // Lacks its first half.
  'ta-sharif': { withhold: '5:19' }, // Lacks a clause.
  'tg-arifi': { withhold: '56:39 64:18' }, // Hold 56:12 and 13:9.
  'th-rwwad': { withhold: '37:169 48:8 50:7' }, // Hold 37:40, 33:45 and 15:19.
  'tr-rwwad': { withhold: '74:4' }, // Merged.
  'tr-shaban': { withhold: '3:193', sound: '37:119' }, // Cut short. 37:119 has no "him" or "them" to tell it from 37:78.
  'tt-nugman': { withhold: '3:131-132 27:26-27 37:22' }, // Shifted; split wrongly; says only "continued below".
  'ug-saleh': { withhold: '6:5', grouped: true }, // Merged.
  'uk-yakubovych': { withhold: '2:63 8:23 16:124 89:29' }, // Three cut short; merged.
  'ur-jalandhry': { withhold: '78:16 80:30' }, // One text for both.
  'ur-maududi-roman': { withhold: '40:22' }, // Cut short.
  'uz-rwwad': { withhold: '29:40' }, // Cut short.
  'uz-sodiq': { withhold: '2:177 31:14' }, // Cut short.
  'vi-rwwad': { withhold: '89:4' }, // Holds 89:3.
  'yao-silika': { withhold: '33:53 98:4 23:70 36:6 41:26' }, // Hold 33:21 and 33:56; three merged.
  'zh-majian': { withhold: '2:282' }, // Cut short.
};
