import { fireEvent, render, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { Grid } from '../src/ui/grid/grid';

const numbers = (length) => Array.from({ length }, (_, n) => String(n));
const describeRow = (id) => ({
  heading: { title: `Row ${id}` },
  cellAt: (column) => ({ text: `${id}:${column}`, icon: Check, tone: 'valid' }),
});

test('a large grid draws the cells near the view, with their headings', () => {
  const onRows = jest.fn();
  render(
    <Grid
      label="Grid"
      corner={{ title: 'Corner' }}
      columns={numbers(30).map((n) => ({ title: `Column ${n}` }))}
      ids={numbers(10_000)}
      items={new Map(numbers(10_000).map((id) => [id, {}]))}
      describe={describeRow}
      onRows={onRows}
    />,
  );
  const fire = (text, name, nativeEvent) =>
    fireEvent(screen.getByText(text), name, { nativeEvent });
  fire('Corner', 'layout', { layout: { width: 900, height: 600 } });
  fire('Row 0', 'scroll', { contentOffset: { y: 300_000 } });

  const [top] = onRows.mock.lastCall;
  expect(top).toBeGreaterThan(2000);
  for (const text of ['Column 0', `Row ${top}`, `${top}:0`])
    expect(screen.getByText(text)).toBeTruthy();
  expect(screen.queryByText('Row 0')).toBeNull();
  expect(screen.getAllByText(/^\d+:\d+$/).length).toBeLessThan(250);
});
