export const en = {
  safekeeping: {
    due_one: '{{count}} finished match is not backed up.',
    due_other: '{{count}} finished matches are not backed up.',
    backUp: 'Back up',
    homeScreen:
      'Before your first match, tap Share, then Add to Home Screen, and open the app from there. It has its own storage: matches scored in the browser do not move to it, and Safari may clear them after seven days away.',
  },
};

export const ja: typeof en = {
  safekeeping: {
    due_one: '終了した{{count}}試合がバックアップされていません。',
    due_other: '終了した{{count}}試合がバックアップされていません。',
    backUp: 'バックアップ',
    homeScreen:
      '最初の試合の前に「共有」から「ホーム画面に追加」を選び、ホーム画面から開いてください。保存場所が別なので、ブラウザで記録した試合は引き継がれず、7日間開かないと消えることがあります。',
  },
};
