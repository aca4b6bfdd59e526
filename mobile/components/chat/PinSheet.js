import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { currentPoint } from '../../services/location';
import { describeError } from '../../utils/describeError';
import { PointMap } from '../map/PointMap';
import { Button, Notice, Sheet } from '../ui';

/** Shows where the person is, and sends it only once they agree. */
export function PinSheet({ partnerName, onSend, onClose }) {
    const { t } = useTranslation();
    const {
        data: point,
        error,
        refetch,
    } = useQuery({
        queryKey: ['current-point'],
        queryFn: currentPoint,
        gcTime: 0,
        meta: { isTransient: true },
    });
    const [send, isSending] = useAction(
        ({ lat, lng }) => onSend({ kind: 'location', lat, lng }),
        onClose,
    );
    return (
        <Sheet title={t('chat.menu.location')} onClose={onClose}>
            {point && (
                <>
                    <PointMap point={point} label={t('chat.kinds.location')} height={180} />
                    <Notice message={t('chat.pin.warning', { name: partnerName })} />
                    <Button
                        icon="send"
                        label={t('chat.pin.send')}
                        isBusy={isSending}
                        onPress={() => send(point)}
                    />
                </>
            )}
            {!point && !error && <Notice tone="waiting" message={t('chat.pin.finding')} />}
            {!point && error && (
                <>
                    <Notice tone="bad" message={describeError(error)} />
                    <Button variant="tinted" label={t('actions.retry')} onPress={() => refetch()} />
                </>
            )}
        </Sheet>
    );
}
