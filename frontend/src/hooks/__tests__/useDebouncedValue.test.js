import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedValue } from '../useDebouncedValue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function changeValue(hook, value, elapsedMs) {
  await hook.rerender(value);
  await act(async () => jest.advanceTimersByTime(elapsedMs));
}

test('keeps the old value while changes follow each other quickly', async () => {
  const hook = await renderHook(useDebouncedValue, { initialProps: 'm' });

  await changeValue(hook, 'ma', 200);
  await changeValue(hook, 'mar', 200);

  expect(hook.result.current).toBe('m');
});

test('returns the new value after the delay', async () => {
  const hook = await renderHook(useDebouncedValue, { initialProps: 'm' });

  await changeValue(hook, 'mar', 250);

  expect(hook.result.current).toBe('mar');
});
