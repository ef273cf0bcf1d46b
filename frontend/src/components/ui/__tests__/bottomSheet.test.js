import { fireEvent, render, screen } from '@testing-library/react-native';
import { showErrorToast } from '../../../services/toasts';
import { BottomSheet } from '../BottomSheet';

test("closes on Android's back button", async () => {
  const onClose = jest.fn();
  await render(<BottomSheet title="Language" onClose={onClose} />);

  await fireEvent(screen.getByLabelText('Language'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('shows a toast inside its own modal', async () => {
  await render(<BottomSheet title="Language" onClose={jest.fn()} />);

  showErrorToast({ code: 'payment_declined' });

  expect(await screen.findByText(/Your card was declined/)).toBeOnTheScreen();
});
