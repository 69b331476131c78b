import { once } from 'node:events';
import { createServer } from 'node:http';
import { toneMp3 } from '../../../../dev/stand-in/tone';

const EVERY_AYAH = `Husary_64kbps Husary_Muallim_128kbps Abu_Bakr_Ash-Shaatree_128kbps Yasser_Ad-Dussary_128kbps
  Alafasy_64kbps Abdul_Basit_Murattal_64kbps Minshawy_Murattal_128kbps Abdurrahmaan_As-Sudais_64kbps
  Saood_ash-Shuraym_64kbps Maher_AlMuaiqly_64kbps Hudhaify_64kbps Ghamadi_40kbps Hani_Rifai_192kbps
  Muhammad_Ayyoub_128kbps Muhammad_Jibreel_128kbps Nasser_Alqatami_128kbps Ayman_Sowaid_64kbps
  English/Sahih_Intnl_Ibrahim_Walk_192kbps translations/urdu_shamshad_ali_khan_46kbps
  translations/besim_korkut_ajet_po_ajet`;
const QURAN_ENC = `french_rashid portuguese_nasr dutch_center tagalog_rwwad chinese_suliman vietnamese_rwwad persian_ih
  assamese_rafeeq tamil_omar_brief sinhalese_mahir somali_yacob`;
const FOLDERS = [
  ...EVERY_AYAH.split(/\s+/).map((folder) => `/everyayah.com/data/${folder}/`),
  ...QURAN_ENC.split(/\s+/).map((key) => `/d.quranenc.com/data/audio/${key}/`),
];

/** Puts an ID3v2.3 tag that holds `picture` in front of an MP3. */
export function withCoverArt(mp3: Buffer, picture: Buffer = Buffer.alloc(30_000, 0xd8)) {
  const frame = Buffer.concat([Buffer.from('APIC\0\0\0\0\0\0\0image/jpeg\0\x03\0', 'latin1'), picture]);
  frame.writeUInt32BE(frame.length - 10, 4);
  const size = [21, 14, 7, 0].map((shift) => (frame.length >> shift) & 0x7f);
  return Buffer.concat([Buffer.from('ID3\x03\0\0'), Buffer.from(size), frame, mp3]);
}

/**
 * EveryAyah's and QuranEnc's audio folders on a loopback port, with a tone for every verse. Hand its `fetch` to the
 * importer. `answers` replaces a file, or a whole folder, with a status or other bytes.
 */
export async function startLocalUpstream(seconds = 0.5) {
  const tone = await toneMp3(440, seconds);
  const answers = new Map<string, number | Buffer>();
  const requests: string[] = [];

  const server = createServer(({ url = '' }, response) => {
    requests.push(url);
    const folder = /^(.*\/)\d{6}\.mp3$/.exec(url)?.[1] ?? '';
    const file = folder.includes('quranenc') ? withCoverArt(tone) : tone;
    const answer = answers.get(url) ?? answers.get(folder) ?? (FOLDERS.includes(folder) ? file : 404);
    if (typeof answer === 'number') response.writeHead(answer).end();
    else response.end(answer);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as { port: number };

  return {
    tone,
    answers,
    requests,
    fetch(url: string, init?: RequestInit) {
      const { hostname, pathname } = new URL(url);
      return fetch(`http://127.0.0.1:${port}/${hostname}${pathname}`, init);
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
