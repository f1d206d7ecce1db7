import { amounts } from './amounts';
import { analytics } from './analytics';
import { calendar } from './calendar';
import { categories } from './categories';
import { colors } from './colors';
import { common } from './common';
import { contracts } from './contracts';
import { data } from './data';
import { editor } from './editor';
import { editPreview } from './editPreview';
import { entries } from './entries';
import { forms } from './forms';
import { history } from './history';
import { home } from './home';
import { importing } from './importing';
import { insights } from './insights';
import { items } from './items';
import { lifecycle } from './lifecycle';
import { limits } from './limits';
import { lock } from './lock';
import { more } from './more';
import { people } from './people';
import { presets } from './presets';
import { pro } from './pro';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { rows } from './rows';
import { scenarios } from './scenarios';
import { schedule } from './schedule';
import { setup } from './setup';
import { split } from './split';
import { spreadsheet } from './spreadsheet';
import { spreadsheetFile } from './spreadsheetFile';
import { starters } from './starters';
import { upcoming } from './upcoming';
import { welcome } from './welcome';

export const TEXTS = {
  amounts,
  analytics,
  calendar,
  categories,
  colors,
  common,
  contracts,
  data,
  editor,
  editPreview,
  entries,
  forms,
  history,
  home,
  importing,
  insights,
  items,
  lifecycle,
  limits,
  lock,
  more,
  people,
  presets,
  pro,
  recovery,
  reminders,
  rows,
  scenarios,
  schedule,
  setup,
  split,
  spreadsheet,
  spreadsheetFile,
  starters,
  upcoming,
  welcome,
};
