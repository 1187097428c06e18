import { act, renderHook } from '@testing-library/react-native';
import { useOptimisticValue } from '../../src/ui/useOptimisticValue';

/** Renders the hook with a stored value of 20. `rerender` takes the next stored value. */
function renderOptimisticValue(onChange) {
  const { result, rerender } = renderHook(
    (storedValue) => useOptimisticValue(storedValue, onChange),
    { initialProps: 20 },
  );
  return {
    rerender,
    getShownValue: () => result.current[0],
    changeValue: (value) => act(async () => result.current[1](value)),
  };
}

test('a saved change is shown while the stored value is stale', async () => {
  const { changeValue, getShownValue } = renderOptimisticValue(async () => true);

  await changeValue(19);

  expect(getShownValue()).toBe(19);
});

test('the result of an earlier write is not shown while a later write is pending', async () => {
  const onChange = jest
    .fn()
    .mockResolvedValueOnce(true)
    .mockReturnValueOnce(new Promise(() => undefined));
  const { changeValue, rerender, getShownValue } = renderOptimisticValue(onChange);
  await changeValue(19);
  await changeValue(20);

  rerender(19);

  expect(getShownValue()).toBe(20);
});

test('a stored value that changes after the saved change was read is shown', async () => {
  const { changeValue, rerender, getShownValue } = renderOptimisticValue(async () => true);
  await changeValue(19);
  rerender(19);

  rerender(15);

  expect(getShownValue()).toBe(15);
});
