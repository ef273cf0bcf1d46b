import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { createQueryClient } from '../../services/accountCache';
import { useApiForm } from '../useApiForm';

function renderApiForm(sendValues) {
  const queryClient = createQueryClient();
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  const options = { schema: z.object({}), defaultValues: {}, sendValues, onError: jest.fn() };
  return renderHook(() => useApiForm(options), { wrapper });
}

test('sends once for two submissions without a render between them', async () => {
  const sendValues = jest.fn(() => new Promise((resolve) => setTimeout(resolve)));
  const { result } = await renderApiForm(sendValues);
  const { submitForm } = result.current;

  await Promise.all([submitForm(), submitForm()]);

  await waitFor(() => expect(result.current.mutation.isSuccess).toBe(true));
  expect(sendValues).toHaveBeenCalledTimes(1);
});

test('sends again after a failure', async () => {
  const sendValues = jest.fn().mockRejectedValue(new Error('Network Error'));
  const { result } = await renderApiForm(sendValues);
  await result.current.submitForm();
  await waitFor(() => expect(result.current.mutation.isError).toBe(true));

  await result.current.submitForm();

  await waitFor(() => expect(sendValues).toHaveBeenCalledTimes(2));
});
