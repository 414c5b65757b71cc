import type { Translation } from '../translation';

export const en = {
  today: 'Today',
  noDate: 'No date',
  clear: 'Clear the date',
  emptyMonth: 'No memories this month',
  howTo: 'Give an item the date when you went or made it, and it appears here.',
  emptyDay: 'Nothing on this day. Days with a mark have something to see.',
  plans_one: '{{count, number}} plan',
  plans_other: '{{count, number}} plans',
  previous: { days: 'Previous month', months: 'Previous year', years: 'Earlier years' },
  next: { days: 'Next month', months: 'Next year', years: 'Later years' },
  choose: { days: 'back to days', months: 'choose a month', years: 'choose a year' },
};

export const ja: Translation<typeof en> = {
  today: '今日',
  noDate: '日付なし',
  clear: '日付を消去',
  emptyMonth: 'この月の思い出はまだありません',
  howTo: '訪れた日や作った日を設定すると、ここに表示されます。',
  emptyDay: 'この日の記録はありません。印のある日を選んでみましょう。',
  plans_other: 'プラン{{count, number}}件',
  previous: { days: '前の月', months: '前の年', years: 'さらに前の年' },
  next: { days: '次の月', months: '次の年', years: 'さらに後の年' },
  choose: { days: '日付の選択に戻る', months: '月を選ぶ', years: '年を選ぶ' },
};
