import { useEffect, useRef } from 'react';
import { openMapAnswer, useMapAnswer } from '../../stores/mapAnswer';
import { changeHome, closeInOnCrowd, homeOf, openMapView, useMapView } from '../../stores/mapView';
import { openSavedExperts } from '../../stores/savedExperts';
import { useSession, useUser } from '../../stores/session';
import { useSavedAnswers, useWatchedView } from './hooks/useLiveMarkers';
import { useMapLink } from './hooks/useMapLink';

function OpenView() {
    const home = homeOf(useUser());
    const lastHome = useRef(home);
    useEffect(() => {
        if (home !== lastHome.current) changeHome();
        lastHome.current = home;
    }, [home]);

    useEffect(() => useMapAnswer.subscribe(({ answer }) => answer && closeInOnCrowd(answer)), []);

    useMapLink();
    useWatchedView();
    useSavedAnswers();
    return null;
}

/** Restores the view and its pins, then ties them to the server and the address. Draws nothing. */
export function MapSession() {
    const isOpen = useMapView((view) => view.camera !== null);
    useEffect(() => {
        const closers = [
            openMapView(useSession.getState().user),
            openSavedExperts(),
            openMapAnswer(),
        ];
        return () => closers.forEach((close) => close());
    }, []);
    return isOpen && <OpenView />;
}
