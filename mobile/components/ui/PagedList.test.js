import { fireEvent, screen } from '@testing-library/react-native';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { renderSignedIn } from '../../testing/render';
import { PagedList, Text } from '.';

function Names({ fetchPage }) {
    const query = usePagedQuery(['names'], fetchPage);
    return <PagedList testID="list" query={query} renderItem={({ id }) => <Text>{id}</Text>} />;
}

test('pulling a list down fetches it again', async () => {
    const listOf = (id) => ({ items: [{ id }], nextPage: null });
    const fetchPage = jest
        .fn()
        .mockResolvedValueOnce(listOf('old'))
        .mockResolvedValue(listOf('new'));
    const patiently = { timeout: 20_000 };
    await renderSignedIn(<Names fetchPage={fetchPage} />);
    await screen.findByText('old', {}, patiently);
    fireEvent(screen.getByTestId('list'), 'refresh');
    expect(await screen.findByText('new', {}, patiently)).toBeVisible();
});
