import { useEffect, useRef } from 'react';
import { openMapAnswer } from '../../stores/mapAnswer';
import { goHome, homeOf, openMapView, useMapView } from '../../stores/mapView';
import { useSession, useUser } from '../../stores/session';
import { useWatchedView } from './hooks/useLiveMarkers';
import { useMapLink } from './hooks/useMapLink';

function OpenView() {
    const home = homeOf(useUser());
    const lastHome = useRef(home);
    useEffect(() => {
        if (home !== lastHome.current) goHome();
        lastHome.current = home;
    }, [home]);

    useMapLink();
    useWatchedView();
    return null;
}

/** Restores the view and its pins, then ties them to the server and the address. Draws nothing. */
export function MapSession() {
    const isOpen = useMapView((view) => view.camera !== null);
    useEffect(() => {
        const closers = [openMapView(useSession.getState().user), openMapAnswer()];
        return () => closers.forEach((close) => close());
    }, []);
    return isOpen && <OpenView />;
}
