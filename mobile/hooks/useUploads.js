import { useEffect, useRef, useState } from 'react';
import { uploadMedia } from '../api/media';
import { showError } from '../stores/feedback';
import { useStableCallback } from './useStableCallback';

/**
 * Uploads picked files one after another, which keeps their order and suits a weak connection.
 * `uploads` lists those not yet stored, as `{ file, progress, error }`; a failed one stays until it
 * is sent again or removed.
 */
export function useUploads({ purpose, onUploaded, onBusyChange }) {
    const [uploads, setUploads] = useState([]);
    const aborters = useRef(new Map());
    const queue = useRef(Promise.resolve());
    const deliver = useStableCallback(onUploaded);
    const reportBusy = useStableCallback((isBusy) => onBusyChange?.(isBusy));
    // A failed one counts too, so that no form is sent without a file that its author chose.
    const isBusy = uploads.length > 0;

    useEffect(() => {
        reportBusy(isBusy);
    }, [isBusy, reportBusy]);
    useEffect(() => {
        const running = aborters.current;
        return () => running.forEach((aborter) => aborter.abort());
    }, []);

    const without = (file) => (all) => all.filter((upload) => upload.file !== file);
    const update = (file, state) =>
        setUploads((all) =>
            all.map((upload) => (upload.file === file ? { file, ...state } : upload)),
        );

    function remove(file) {
        aborters.current.get(file.id)?.abort();
        setUploads(without(file));
    }

    function send(file) {
        const aborter = new AbortController();
        const { signal } = aborter;
        aborters.current.set(file.id, aborter);
        setUploads((all) => [...without(file)(all), { file, progress: 0 }]);
        const onProgress = (progress) => update(file, { progress });
        queue.current = queue.current
            .then(() => uploadMedia(file, purpose, { onProgress, signal }))
            .then((media) => {
                deliver(media);
                setUploads(without(file));
            })
            .catch((error) => update(file, { error }));
    }

    /** Sends what a picker gives: several files, one or none. */
    const sendPicked = (picking) =>
        picking.then((picked) => [picked ?? []].flat().forEach(send), showError);

    return { uploads, send, sendPicked, remove };
}
