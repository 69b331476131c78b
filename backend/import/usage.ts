export const USAGE = `Builds the folder that the backend serves.

  npm run content -- [options]

  --out DIR             Where to publish. Default: content
  --mirror DIR          Read a copy of the upstreams instead of the live sites
  --include-unstated    Also publish sources whose terms are unstated. A run without it withdraws them
  --only LIST           Just these ids or kinds, such as kn-hamza,tafsir,audio
  --cache DIR           Downloads, and notes on earlier runs. Default: .cache/content
  --quiet               Print only the sources that failed, and the totals

Audio
  --audio SURAHS        all, none, or a list such as 1,18,103-114. Default: 1,103-114
  --recordings DIR      Your own SSSVVV.mp3 files and their source.json. Repeatable
  --narrate PACK=VOICE  Have a speech program read a translation. Repeatable
  --speech COMMAND      That program, with {voice} and {wav}. Default: espeak-ng

Instead of importing the upstreams
  --withdraw ID         Take a pack or audio source out of the catalog. Repeatable
  --add FILE            Publish a translator's own file: QuranEnc CSV, Tanzil text, or CSV of surah, verse and text
    --id ID --language TAG --translator NAME [--publisher NAME]
    --withhold VERSES   Verses to leave out, such as 2:5,27:48-54
    --sound VERSES      Verses that the checks suspect and that are right
    --grouped           Verses translated together repeat the same text

More in docs/content.md.`;
