import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { DateField } from './DateField';
import { SelectField } from './SelectField';

const STATE_OPTIONS = [
  { value: 'Kerala', label: 'केरल' },
  { value: 'Punjab', label: 'पंजाब' },
];

function Form() {
  const { control } = useForm({ defaultValues: { dob: '', state: '' } });
  return (
    <>
      <DateField
        control={control}
        name="dob"
        label="Date of birth"
        minimumDate="2007-01-01"
        maximumDate="2024-01-01"
      />
      <SelectField
        control={control}
        name="state"
        label="State"
        options={STATE_OPTIONS}
        isSearchable
      />
    </>
  );
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<Form />);
});

it('finds an option with a Hindi label by its Latin value', () => {
  fireEvent.press(getButton('State'));

  fireEvent.changeText(screen.getByLabelText('Search'), ' ker');

  expect(screen.getByRole('radio')).toHaveTextContent('केरल');
});

it("saves the date from iOS's picker on Done", async () => {
  fireEvent.press(getButton('Date of birth'));
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(2015, 5, 14),
  );

  await act(async () => fireEvent.press(getButton('Done')));

  expect(getButton('Date of birth')).toHaveTextContent('14 Jun 2015');
});

it("saves the date from Android's dialog", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) =>
      onValueChange({}, new Date(2015, 5, 14, 23, 59)),
    );

  await act(async () => fireEvent.press(getButton('Date of birth')));
  platform.restore();

  expect(getButton('Date of birth')).toHaveTextContent('14 Jun 2015');
});
