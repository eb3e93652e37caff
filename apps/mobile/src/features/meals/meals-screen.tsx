import { addDaysToDate, MEALS, type CalendarDate } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommonTranslate, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { Button, Column, PeriodStepper, QueryView, Screen, TextButton } from '../../ui';
import { DaySummary } from './day-summary';
import { MealSection } from './meal-section';
import { useDayLog } from './queries';
import { useTranslate } from './translations';
import { useDateParam } from './use-date-param';

export function MealsScreen(): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const today = useToday();
  const selectedDate = useDateParam();
  // Today has no parameter, so that a screen left open follows the date at midnight.
  const selectDate = (date: CalendarDate): void => router.setParams({ date: date === today ? undefined : date });

  return (
    <Screen
      title={t('title')}
      level="section"
      actions={selectedDate !== today && <TextButton label={tCommon('today')} onPress={() => selectDate(today)} />}
    >
      <PeriodStepper
        title={useDateFormatter().formatDayTitle(selectedDate, today)}
        previousLabel={t('previousDay')}
        nextLabel={t('nextDay')}
        onStep={(offset) => selectDate(addDaysToDate(selectedDate, offset))}
      />
      <QueryView query={useDayLog(selectedDate)}>
        {({ date, entries, previousEntries }) => (
          <>
            <DaySummary date={date} entries={entries} onSelectDate={selectDate} />
            <Button
              label={t('addFood')}
              icon="add"
              onPress={() => router.push({ pathname: '/meals/new', params: { date } })}
            />
            <Column gap="sm">
              {MEALS.map((meal) => (
                <MealSection
                  key={meal}
                  date={date}
                  meal={meal}
                  entries={entries.filter((entry) => entry.meal === meal)}
                  previousEntries={previousEntries.filter((entry) => entry.meal === meal)}
                />
              ))}
            </Column>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
