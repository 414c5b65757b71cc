import * as access from './access';
import * as calendar from './calendar';
import * as common from './common';
import * as genres from './genres';
import * as home from './home';
import * as item from './item';
import * as legal from './legal';
import * as map from './map';
import * as organize from './organize';
import * as plans from './plans';
import * as settings from './settings';
import * as share from './share';
import * as transfer from './transfer';

export const catalogues = {
  access,
  calendar,
  common,
  genres,
  home,
  item,
  legal,
  map,
  organize,
  plans,
  settings,
  share,
  transfer,
};
