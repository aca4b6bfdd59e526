import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { answerOf, makePin, mapServer } from '../testing/fakeMapServer';
import { useMapAnswer, watchMap } from './mapAnswer';

jest.mock('../api/socket', () => require('../testing/fakeMapServer').fakeSocketModule);

const names = () => useMapAnswer.getState().answer?.pins.map(({ displayName }) => displayName);
const expectNames = (...expected) => waitFor(() => expect(names()).toEqual(expected));

let replies;
let watch;
const reply = (at, name) => replies[at](answerOf([makePin(name)]));

beforeEach(() => {
    replies = [];
    useMapAnswer.setState({ answer: null, isWatched: false });
    mapServer.reset({ reply: () => new Promise((resolve) => replies.push(resolve)) });
    AppState.addEventListener.mockClear();
    watch = watchMap();
    watch.show({ bbox: 'first' });
});

afterEach(() => watch.stop());

test('a late answer, and its updates, never replace a newer view', async () => {
    watch.show({ bbox: 'second' });
    reply(1, 'New');
    reply(0, 'Old');
    await expectNames('New');
    mapServer.update({ pins: [makePin('Late')] }, mapServer.watches[0]);
    expect(names()).toEqual(['New']);
});

test('an update that overtakes its answer is not lost', async () => {
    mapServer.update({ pins: [makePin('Quick')] });
    reply(0, 'First');
    await expectNames('First', 'Quick');
});

test.each([
    ['a reconnect', () => mapServer.emit('connect')],
    ['a return from the background', () => AppState.addEventListener.mock.calls[0][1]('active')],
])('%s watches the same view afresh', async (_name, comeBack) => {
    reply(0, 'Before');
    await expectNames('Before');
    mapServer.emit('disconnect');
    expect(useMapAnswer.getState().isWatched).toBe(false);

    comeBack();
    reply(1, 'After');
    await expectNames('After');
    expect(useMapAnswer.getState()).toMatchObject({
        isWatched: true,
        answer: { query: { bbox: 'first' } },
    });
});
