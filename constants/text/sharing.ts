export const en = {
  scoreSheet: { title: 'Score sheet' },
};

export const ja: typeof en = {
  scoreSheet: { title: 'スコアシート' },
};
