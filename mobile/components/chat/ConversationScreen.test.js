import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@expert-market/domain/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { Linking, Platform } from 'react-native';
import { uploadMedia } from '../../api/media';
import { useFeedback } from '../../stores/feedback';
import { queueMessage, useOutbox } from '../../stores/outbox';
import { CHAT_ID, chatServer } from '../../testing/fakeChatServer';
import { renderSignedIn } from '../../testing/render';
import { ConversationScreen } from './ConversationScreen';
import { useChatService } from './hooks/useChatService';

jest.mock('../../api/socket', () => require('../../testing/fakeChatServer').fakeSocketModule);
jest.mock('../../api/media');
jest.mock('../../services/media', () => ({
    keepFile: async (file) => file,
    previewUri: async (file) => file.uri,
    discardFile: async () => {},
    discardKeptFiles: async () => {},
}));
jest.mock('../map/PointMap', () => ({ PointMap: () => null }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('expo-router', () => ({
    useFocusEffect() {},
    useLocalSearchParams: () => ({ id: 'chat' }),
}));

const PATIENT = { timeout: 20_000 };

function App() {
    useChatService();
    return <ConversationScreen />;
}

async function open() {
    await renderSignedIn(<App />, chatServer.routes);
    await screen.findByLabelText('Write a message', {}, PATIENT);
}

const sees = (text) => screen.findByText(text, {}, PATIENT);
const press = (name) => fireEvent.press(screen.getByLabelText(name));
const bodies = () => chatServer.messages.map(({ body, mediaId }) => body ?? mediaId);
const untilSent = (expected) => waitFor(() => expect(bodies()).toEqual(expected), PATIENT);

function write(text) {
    fireEvent.changeText(screen.getByLabelText('Write a message'), text);
    press('Send');
}

beforeEach(() => {
    chatServer.reset();
    return AsyncStorage.clear();
});

test('a message waits offline, then its ticks only move forward', async () => {
    await open();
    act(() => chatServer.setConnected(false));
    write('Habari');
    await sees('Pending');
    act(() => chatServer.setConnected(true));
    await sees('Sent');
    act(() => void chatServer.emit('message:read', { seq: 1 }));
    act(() => void chatServer.emit('message:delivered', { seq: 1 }));
    await sees('Read');
    expect(screen.getAllByText('Habari')).toHaveLength(1);
});

test('a refused message is marked failed, holds up no other, and can be retried', async () => {
    await open();
    chatServer.refusal = 'CANNOT_MESSAGE';
    write('First');
    await sees('You cannot message this person.');
    chatServer.refusal = null;
    write('Second');
    await untilSent(['Second']);
    press('Try again');
    await untilSent(['Second', 'First']);
    await waitFor(() => expect(useOutbox.getState().entries).toEqual([]), PATIENT);
});

test('an upload that keeps failing gives way, and can be retried', async () => {
    await open();
    uploadMedia.mockRejectedValue(new Refusal('SERVER_ERROR'));
    const file = { id: 'file', kind: 'photo', uri: 'file:///photo.jpg' };
    await act(() => queueMessage({ conversationId: CHAT_ID, kind: 'photo', file }));
    write('After the photo');
    await untilSent(['After the photo']);
    uploadMedia.mockResolvedValue({ id: 'uploaded' });
    press('Try again');
    await untilSent(['After the photo', 'uploaded']);
});

test('a message that the device cannot store goes back to the composer', async () => {
    await open();
    const store = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
    write('Keep me');
    await screen.findByDisplayValue('Keep me', {}, PATIENT);
    AsyncStorage.setItem.mockImplementation(store);
    expect(useFeedback.getState().toast.message).toMatch(/could not save/);
    expect(bodies()).toEqual([]);
});

test('a missed message is fetched before a later one is marked as read', async () => {
    await open();
    chatServer.store({ body: 'Missed' });
    act(() => void chatServer.emit('message:new', chatServer.store({ body: 'Live' })));
    expect(chatServer.heard).toEqual([]);
    await sees('Missed');
    expect(chatServer.heard).toContainEqual({
        name: 'conversation:read',
        conversationId: CHAT_ID,
        seq: 2,
    });
});

test("a pin opens in the phone's own maps", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    chatServer.store({ kind: 'location', lat: -1.5, lng: 36.8 });
    await open();
    press('Open in maps');
    expect(openURL).toHaveBeenCalledWith(
        Platform.select({
            ios: 'maps:?ll=-1.5,36.8&q=-1.5,36.8',
            android: 'geo:-1.5,36.8?q=-1.5,36.8',
        }),
    );
});

test('a recording stops itself at three minutes, and a denied microphone says so', async () => {
    const recorder = {
        prepareToRecordAsync: jest.fn(),
        record: jest.fn(),
        stop: jest.fn(),
        getStatus: () => ({ durationMillis: 179_900 }),
    };
    useAudioRecorder.mockReturnValue(recorder);
    requestRecordingPermissionsAsync
        .mockResolvedValueOnce({ granted: true })
        .mockResolvedValueOnce({ granted: false });
    await open();
    press('Attach');
    press('Record a voice message');
    await sees('Stopped. Send or cancel.');
    press('Cancel');
    expect(recorder.stop).toHaveBeenCalledTimes(1);

    press('Attach');
    press('Record a voice message');
    await screen.findByLabelText('Write a message', {}, PATIENT);
    expect(useFeedback.getState().toast.message).toMatch(/microphone/);
});
