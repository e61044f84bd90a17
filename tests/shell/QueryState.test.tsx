import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import { QueryState, Text } from '../../src/components/ui';
import { renderUi } from '../support/renderUi';

type Read = () => Promise<string>;

function createReadThatFailsOnce(result: string): Read {
  return jest.fn().mockRejectedValueOnce(new Error('Disk I/O error')).mockResolvedValue(result);
}

function AssetSummary({ readTitle, readLocation }: { readTitle: Read; readLocation: Read }) {
  const titleQuery = useQuery({ queryKey: ['title'], queryFn: readTitle });
  const { data: location } = useQuery({ queryKey: ['location'], queryFn: readLocation });
  return (
    <QueryState query={titleQuery}>{title => <Text>{`${title} in ${location}`}</Text>}</QueryState>
  );
}

test('one Retry repeats every failed query', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: 0 } } });
  await renderUi(
    <QueryClientProvider client={queryClient}>
      <AssetSummary
        readTitle={createReadThatFailsOnce('Pump 7')}
        readLocation={createReadThatFailsOnce('Van 3')}
      />
    </QueryClientProvider>,
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Pump 7 in Van 3')).toBeOnTheScreen();
});

test('loaded data stays on screen when a refetch fails', async () => {
  await renderUi(
    <QueryState query={{ data: 'Pump 7', isError: true }}>
      {title => <Text>{title}</Text>}
    </QueryState>,
  );

  expect(screen.getByText('Pump 7')).toBeOnTheScreen();
});
