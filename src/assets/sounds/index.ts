import check from './check.wav';
import chips from './chips.wav';
import deal from './deal.wav';
import flip from './flip.wav';
import fold from './fold.wav';
import turn from './turn.wav';
import turnWarning from './turnWarning.wav';
import win from './win.wav';

export const soundSources = {check, chips, deal, flip, fold, turn, turnWarning, win};
