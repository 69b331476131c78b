import { ROWWAD, type Source } from './source';

// The library files Iranun under Filipino, and Yao under Yau. Its Maltese and Kashmiri are left out: their words run
// together or break apart.
export const QUL_SOURCES: readonly Source[] = [
  { id: 'bg-qul', key: 'Bulgarian/Bulgarian_Translation', language: 'bg', translator: 'Unnamed translator' },
  { id: 'dag-gutubu', key: 'Dagbani/Muhammad_Baba_Gutubu', language: 'dag', translator: 'Muhammad Baba Gutubu' },
  { id: 'el-rwwad', key: 'Greek/Greek_translation', language: 'el', translator: ROWWAD },
  {
    id: 'fa-badakhshani',
    key: 'Dari/Mawlawi_Muhammad_Anwar_Badkhashani',
    language: 'fa-AF',
    translator: 'Muhammad Anwar Badakhshani',
  },
  { id: 'he-darussalam', key: 'Hebrew/Dar_Al-Salam_Center', language: 'he', translator: 'Darussalam' },
  {
    id: 'ilp-sarro',
    key: 'Filipino/Filipino_Iranionian_translation',
    language: 'ilp',
    translator: 'Unnamed translator',
  },
  { id: 'it-sharif', key: 'Italian/Othman_al-Sharif', language: 'it', translator: 'Othman al-Sharif' },
  { id: 'kk-altay', key: 'Kazakh/Khalifa_Altay', language: 'kk', translator: 'Khalifa Altay' },
  { id: 'kmr-sageri', key: 'Kurdish/Kurdish_Kurmanji_Translation', language: 'kmr-Arab', translator: 'Ismail Sageri' },
  { id: 'ko-choi', key: 'Korean/Korean', language: 'ko', translator: 'Hamid Choi' },
  {
    id: 'lg-foundation',
    key: 'Ganda/African_Development_Foundation',
    language: 'lg',
    translator: 'African Development Foundation',
  },
  {
    id: 'luy-center',
    key: 'Luhya/Luhya_translation',
    language: 'luy',
    translator: 'International Association for Science and Culture',
  },
  { id: 'mg-rwwad', key: 'Malagasy/Malagasy_translation_-_Rowad', language: 'mg', translator: ROWWAD },
  { id: 'mr-ansari', key: 'Marathi/Muhammad_Shafi’i_Ansari', language: 'mr', translator: 'Muhammad Shafi’i Ansari' },
  { id: 'mrw-qul', key: 'Maranao/Maranao', language: 'mrw', translator: 'Unnamed translator' },
  {
    id: 'ne-central',
    key: 'Nepali/Ahl_Al-Hadith_Central_Society_of_Nepal',
    language: 'ne',
    translator: 'Ahl al-Hadith Central Society',
  },
  {
    id: 'ny-betala',
    key: 'Chichewa_chewa_nyanja/Chewa_translation',
    language: 'ny',
    translator: 'Khalid Ibrahim Betala',
  },
  { id: 'ta-sharif', key: 'Tamil/Sheikh_Omar_Sharif_bin_Abdul_Salam', language: 'ta', translator: 'Omar Sharif' },
  { id: 'uk-yakubovych', key: 'Ukrainian/Dr._Mikhailo_Yaqubovic', language: 'uk', translator: 'Mykhailo Yakubovych' },
  {
    id: 'ur-maududi-roman',
    key: 'Urdu/Abul_Ala_Maududi(Roman_Urdu)',
    language: 'ur-Latn',
    translator: 'Abul A’la Maududi',
    alternative: true,
  },
  {
    id: 'uz-sodiq',
    key: 'Uzbek/Muhammad_Sodiq_Muhammad_Yusuf_(Latin)',
    language: 'uz-Latn',
    translator: 'Muhammad Sodiq Muhammad Yusuf',
  },
  { id: 'yao-silika', key: 'Yau_yuw/Abdul_Hamid_Silika', language: 'yao', translator: 'Abdul Hamid Silika' },
];
