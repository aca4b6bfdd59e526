import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { VoiceMessage } from './VoiceMessage';

const mockPlayer = { play: jest.fn(), addListener: jest.fn(() => ({ remove() {} })) };
jest.mock('expo-audio', () => ({
    RecordingPresets: {},
    setAudioModeAsync: async () => {},
    useAudioPlayer: () => mockPlayer,
    useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
}));
jest.mock('../../stores/connection', () => ({ useIsOffline: () => false }));

const recording = <VoiceMessage url="/api/media/1" durationMs={2000} ink="heading" />;
const play = () => fireEvent.press(screen.getAllByLabelText('Play voice message').at(-1));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
    [
        'the player reports an error',
        () => mockPlayer.addListener.mock.lastCall[1]({ playbackState: 'idle' }),
    ],
    ['the player stays silent', () => jest.advanceTimersByTime(30_000)],
])('a recording says that it did not play when %s', async (_, fail) => {
    render(recording);
    play();
    await screen.findByLabelText('Loading');
    act(fail);
    expect(screen.getByText(/This did not play/)).toBeTruthy();
    play();
    expect(screen.queryByText(/This did not play/)).toBeNull();
});

test('starting a recording stops the one before', async () => {
    render(
        <>
            {recording}
            {recording}
        </>,
    );
    play();
    play();
    expect(await screen.findAllByLabelText('Pause')).toHaveLength(1);
});
