import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { formatFullDate } from '../../utils/formatDate';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';
import { PickerBox } from './PickerBox';

export function DateField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
  minimumDate,
  maximumDate,
  initialDate = maximumDate,
}: DateFieldProps<Values, Output>): ReactElement {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const selectedDate = parseISO(field.value || initialDate);
  const [draftDate, setDraftDate] = useState(selectedDate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const range = {
    minimumDate: parseISO(minimumDate),
    maximumDate: parseISO(maximumDate),
  };

  function saveDate(date: Date): void {
    field.onChange(formatISO(date, { representation: 'date' }));
    setIsSheetOpen(false);
  }

  function openPicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...range,
        value: selectedDate,
        startOnYearSelection: true,
        onValueChange: (_event, date) => saveDate(date),
      });
    } else {
      setDraftDate(selectedDate);
      setIsSheetOpen(true);
    }
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        ref={field.ref}
        label={label}
        valueText={field.value ? formatFullDate(field.value) : undefined}
        icon={Calendar}
        isInvalid={fieldState.invalid}
        onPress={openPicker}
      />
      <Sheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        isScrollable={false}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => saveDate(draftDate)}
          />
        }
      >
        <DateTimePicker
          {...range}
          value={draftDate}
          display="spinner"
          locale={`${i18n.language}-IN`}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setDraftDate(date)}
          style={styles.picker}
        />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
