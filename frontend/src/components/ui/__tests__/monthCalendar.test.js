import { render, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { MonthCalendar } from '../MonthCalendar';

test("disables the phone's date when it is before minDate", async () => {
  const today = dayjs();
  const minDate = today.add(1, 'day').format('YYYY-MM-DD');

  await render(<MonthCalendar selectedDate={today.format('YYYY-MM-DD')} minDate={minDate} />);

  expect(screen.getByRole('button', { name: new RegExp(today.format('dddd D MMMM')) })).toBeDisabled();
});
