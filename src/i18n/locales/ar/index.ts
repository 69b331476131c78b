import surahs from '../../surahs/ar.json';
import app from './app.json';
import downloads from './downloads.json';
import library from './library.json';
import player from './player.json';
import pronunciation from './pronunciation.json';
import search from './search.json';
import study from './study.json';

export default { ...app, downloads, player, pronunciation, search, library, study, surahs };
