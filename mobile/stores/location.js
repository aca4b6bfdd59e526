import { changeLocation } from '../api/location';
import { hasMoved } from '../utils/position';
import { setUser, useSession } from './session';

export const gpsChoice = ({ lat, lng }) => ({ mode: 'gps', lat, lng });
export const placeChoice = ({ id }) => ({ mode: 'manual', placeId: id });

let lastWrite = Promise.resolve();

// One write at a time, so that a slow GPS point cannot land on top of a city picked after it.
function inTurn(write) {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => {});
    return result;
}

const send = async (choice) => setUser(await changeLocation(choice));

export const saveLocation = (choice) => inTurn(() => send(choice));

/** Saves a GPS point if the person follows GPS and has really moved. Resolves to whether it did. */
export const followPoint = (point) =>
    inTurn(async () => {
        const { user } = useSession.getState();
        if (user?.locationMode !== 'gps' || !hasMoved(user, point)) return false;
        await send(gpsChoice(point));
        return true;
    });
