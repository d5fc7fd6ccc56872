import * as analysis from './analysis';
import * as common from './common';
import * as data from './data';
import * as graph from './graph';
import * as match from './match';
import * as players from './players';
import * as safekeeping from './safekeeping';
import * as scoring from './scoring';
import * as sharing from './sharing';
import * as terms from './terms';

export const en = {
  ...analysis.en,
  ...common.en,
  ...data.en,
  ...graph.en,
  ...match.en,
  ...players.en,
  ...safekeeping.en,
  ...scoring.en,
  ...sharing.en,
  ...terms.en,
};

export const ja: typeof en = {
  ...analysis.ja,
  ...common.ja,
  ...data.ja,
  ...graph.ja,
  ...match.ja,
  ...players.ja,
  ...safekeeping.ja,
  ...scoring.ja,
  ...sharing.ja,
  ...terms.ja,
};
