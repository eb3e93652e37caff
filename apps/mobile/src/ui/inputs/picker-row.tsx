import { MAX_DATE, MIN_DATE, toLocalDate } from '@libreta/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { use, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useCommonTranslate, useLanguage } from '../../i18n';
import { Button } from '../basics/buttons';
import { ListRow } from '../lists/list-row';
import { Sheet } from '../overlays/sheet';
import { ColorSchemeContext, useColors } from '../theme/theme';
import type { PickerRowProps } from './picker-row.types';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** Locales with a 24-hour clock, as the app shows times. */
const PICKER_LOCALES = { en: 'en-GB', es: 'es-ES' };
const MONDAY = 1;
const DATE_BOUNDS = { minimumDate: toLocalDate(MIN_DATE), maximumDate: toLocalDate(MAX_DATE) };

export function PickerRow({
  mode,
  label,
  leading,
  value,
  defaultValue,
  valueText,
  hasChevron,
  error,
  onChange,
}: PickerRowProps): ReactNode {
  const t = useCommonTranslate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // iOS reports every turn of the wheel, and only "Done" accepts it.
  const [draftDate, setDraftDate] = useState(() => new Date());
  const pickerProps = { ...DATE_BOUNDS, mode };
  const acceptDate = (date: Date): void => {
    onChange(format(date, VALUE_PATTERNS[mode]));
    setIsSheetOpen(false);
  };
  const openPicker = (): void => {
    const initialDate = parse(value ?? defaultValue, VALUE_PATTERNS[mode], new Date());
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: initialDate,
        is24Hour: true,
        firstDayOfWeek: MONDAY,
        onValueChange: (_event, date) => acceptDate(date),
      });
    } else {
      setDraftDate(initialDate);
      setIsSheetOpen(true);
    }
  };

  return (
    <>
      <ListRow
        hasChevron={hasChevron}
        title={label}
        subtitle={error}
        subtitleColor="danger"
        leading={leading}
        value={valueText}
        onPress={openPicker}
      />
      <Sheet isVisible={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <DateTimePicker
          {...pickerProps}
          value={draftDate}
          onValueChange={(_event, date) => setDraftDate(date)}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={PICKER_LOCALES[useLanguage()]}
          themeVariant={use(ColorSchemeContext)}
          accentColor={useColors().brandText}
        />
        <Button label={t('done')} onPress={() => acceptDate(draftDate)} />
      </Sheet>
    </>
  );
}
