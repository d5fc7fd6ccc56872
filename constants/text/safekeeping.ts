export const en = {
  safekeeping: {
    due_one: '{{count}} match is not backed up from this device.',
    due_other: '{{count}} matches are not backed up from this device.',
    backUp: 'Back up',
    homeScreen:
      'Before your first match, tap Share, then Add to Home Screen, and open the app from there. It has its own storage: matches scored in the browser do not move to it, and Safari may clear them after seven days away.',
  },
};

export const ja: typeof en = {
  safekeeping: {
    due_one: 'この端末で未バックアップの試合が{{count}}件あります。',
    due_other: 'この端末で未バックアップの試合が{{count}}件あります。',
    backUp: 'バックアップ',
    homeScreen:
      '最初の試合の前に「共有」から「ホーム画面に追加」を選び、ホーム画面から開いてください。保存場所が別なので、ブラウザで記録した試合は引き継がれず、7日間開かないと消えることがあります。',
  },
};
