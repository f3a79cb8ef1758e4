import { act, render } from '@testing-library/react-native';
import { startTransition, Suspense, use } from 'react';

import { useInBatches } from '../../components/shell/useInBatches';

const NEVER = new Promise(() => {});

function Rows({ items, onRender }) {
  onRender(useInBatches(items).data);
  return null;
}

const Stuck = () => use(NEVER);

test('a list is never handed rows in a render that React drops', async () => {
  const onRender = jest.fn();
  const listOf = (items, sibling) => (
    <Suspense>
      <Rows items={items} onRender={onRender} />
      {sibling}
    </Suspense>
  );
  const { rerender } = render(listOf(['a']));
  await act(async () => startTransition(() => rerender(listOf(['a', 'b'], <Stuck />))));
  expect(onRender).toHaveBeenLastCalledWith(['a']);

  await act(async () => rerender(listOf(['a', 'b'])));
  expect(onRender).toHaveBeenLastCalledWith(['a', 'b']);
});
