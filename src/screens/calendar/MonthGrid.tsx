import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Day } from '../../core/model';
import { useT } from '../../i18n';
import { useFormatDate } from '../../i18n/dates';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, themed, TOUCH } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { firstWeekday, monthOf, weeksOf, type Month } from './months';
import { usePartName } from './names';

export interface MonthGridProps {
  month: Month;
  today: Day;
  chosen: Day | null;
  onChoose(day: Day): void;
  /** What is drawn under a day, and what a screen reader says for it. */
  marksOf?(day: Day): { drawn: ReactNode; spoken: string } | undefined;
}

const FIRST_WEEKDAY = firstWeekday();

const useStyles = themed((colours) => ({
  weekday: { flex: 1, paddingVertical: space.xs },
  cell: { flex: 1, minHeight: TOUCH, alignItems: 'center' },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colours.accent },
  chosen: { backgroundColor: colours.accent },
  marks: { height: 12, marginBottom: space.xs },
}));

export function MonthGrid({ month, today, chosen, onChoose, marksOf }: MonthGridProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const formatDate = useFormatDate();
  const weekdayOf = usePartName('weekday');
  const weeks = useMemo(() => weeksOf(month, FIRST_WEEKDAY), [month]);

  function cell(day: Day): ReactElement {
    if (monthOf(day) !== month) return <View key={day} style={styles.cell} />;
    const marks = marksOf?.(day);
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={day === chosen}
        aria-label={[formatDate(day, 'full'), day === today && t('calendar.today'), marks?.spoken]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onChoose(day)}
        style={styles.cell}
      >
        <View style={[styles.number, day === today && styles.today, day === chosen && styles.chosen]}>
          <Text
            variant={marks ? 'strong' : 'body'}
            tone={day === chosen ? 'onAccent' : 'ink'}
            maxFontSizeMultiplier={1.4}
          >
            {Number(day.slice(-2))}
          </Text>
        </View>
        {marksOf && (
          <Inline gap="none" style={styles.marks}>
            {marks?.drawn}
          </Inline>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={formatDate(month, 'month')}>
      <Inline gap="none" aria-hidden>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" tone="muted" centred maxFontSizeMultiplier={1.3} style={styles.weekday}>
            {weekdayOf(day)}
          </Text>
        ))}
      </Inline>
      {weeks.map((week) => (
        <Inline key={week[0]} gap="none">
          {week.map(cell)}
        </Inline>
      ))}
    </View>
  );
}
