import type { Source } from './source';

export const TANZIL_SOURCES: readonly Source[] = [
  { id: 'bn-muhiuddin', key: 'bn.bengali', language: 'bn', translator: 'Muhiuddin Khan' },
  { id: 'cs-hrbek', key: 'cs.hrbek', language: 'cs', translator: 'Ivan Hrbek' },
  { id: 'dv-president', key: 'dv.divehi', language: 'dv', translator: 'Office of the President of Maldives' },
  { id: 'en-pickthall', key: 'en.pickthall', language: 'en', translator: 'Marmaduke Pickthall', alternative: true },
  { id: 'fr-hamidullah', key: 'fr.hamidullah', language: 'fr', translator: 'Muhammad Hamidullah', alternative: true },
  { id: 'ja-tanzil', key: 'ja.japanese', language: 'ja', translator: 'Unnamed translator' },
  { id: 'ml-abdulhameed', key: 'ml.abdulhameed', language: 'ml', translator: 'Abdul Hameed and Kunhi Mohammed' },
  { id: 'ms-basmeih', key: 'ms.basmeih', language: 'ms', translator: 'Abdullah Basmeih' },
  { id: 'nb-berg', key: 'no.berg', language: 'nb', translator: 'Einar Berg' },
  { id: 'pl-bielawskiego', key: 'pl.bielawskiego', language: 'pl', translator: 'Józef Bielawski' },
  { id: 'ru-kuliev', key: 'ru.kuliev', language: 'ru', translator: 'Elmir Kuliev' },
  { id: 'sd-amroti', key: 'sd.amroti', language: 'sd', translator: 'Taj Mehmood Amroti' },
  { id: 'sv-bernstrom', key: 'sv.bernstrom', language: 'sv', translator: 'Knut Bernström' },
  { id: 'tt-nugman', key: 'tt.nugman', language: 'tt', translator: 'Yakub ibn Nugman' },
  {
    id: 'ur-jalandhry',
    key: 'ur.jalandhry',
    language: 'ur',
    translator: 'Fateh Muhammad Jalandhry',
    alternative: true,
  },
  { id: 'ur-junagarhi', key: 'ur.junagarhi', language: 'ur', translator: 'Muhammad Junagarhi' },
  { id: 'ur-maududi', key: 'ur.maududi', language: 'ur', translator: 'Abul A’la Maududi', alternative: true },
  { id: 'zh-majian', key: 'zh.majian', language: 'zh-Hant', translator: 'Ma Jian' },
];
