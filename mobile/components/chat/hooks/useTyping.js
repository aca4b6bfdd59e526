import { TYPING_MS } from '@expert-market/domain/chat';
import { useEffect, useState } from 'react';
import { reportTyping } from '../../../api/chat';
import { listen } from '../../../api/socket';
import { throttle } from '../../../utils/throttle';

const REPEAT_MS = 1500;

function createTypist(conversationId) {
    let silence = null;
    const announce = throttle(() => silence && reportTyping(conversationId, true), REPEAT_MS);

    function stop() {
        if (!silence) return;
        clearTimeout(silence);
        silence = null;
        reportTyping(conversationId, false);
    }

    function keystroke() {
        clearTimeout(silence);
        silence = setTimeout(stop, TYPING_MS);
        announce();
    }

    return { keystroke, stop };
}

/** Tells the partner of keystrokes, until they pause or `stop` is called. */
export function useTypist(conversationId) {
    const [typist] = useState(() => createTypist(conversationId));
    useEffect(() => typist.stop, [typist]);
    return typist;
}

export function useIsPartnerTyping(id) {
    const [isTyping, setTyping] = useState(false);
    useEffect(() => {
        let expiry;
        const stop = listen('typing', ({ conversationId, typing }) => {
            if (conversationId !== id) return;
            setTyping(typing);
            clearTimeout(expiry);
            // The end is announced too, but not by a server that has died.
            if (typing) expiry = setTimeout(() => setTyping(false), TYPING_MS);
        });
        return () => {
            stop();
            clearTimeout(expiry);
        };
    }, [id]);
    return isTyping;
}
