import { firstRunCheck } from './acceptance/first-run';

firstRunCheck();
