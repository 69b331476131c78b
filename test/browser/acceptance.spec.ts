// The product's twelve acceptance checks, in order.
import { firstRunCheck } from './acceptance/first-run';
import { libraryChecks } from './acceptance/library';
import { listeningChecks } from './acceptance/listening';
import { bookmarkCheck, themeCheck, viewChecks } from './acceptance/reading';
import { searchChecks } from './acceptance/search';

firstRunCheck();
viewChecks();
searchChecks();
bookmarkCheck();
libraryChecks();
listeningChecks();
themeCheck();
