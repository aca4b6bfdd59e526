import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { currentPoint, openLocationSettings } from '../../services/location';
import { describeError } from '../../utils/describeError';
import { Button, Notice } from '../ui';

export function GpsButton({ onPoint, onFailure, disabled }) {
    const { t } = useTranslation();
    const { mutate, isPending } = useMutation({ mutationFn: () => currentPoint() });
    // Given here, the callbacks are dropped if a city is picked and the button leaves meanwhile.
    const locate = () => mutate(undefined, { onSuccess: onPoint, onError: onFailure });
    return (
        <Button
            variant="tinted"
            icon="navigate"
            label={t('location.useGps')}
            isBusy={isPending}
            disabled={disabled}
            onPress={locate}
        />
    );
}

/** Why the device's position could not be read, and what to do about it. */
export function GpsFailure({ error }) {
    const { t } = useTranslation();
    return (
        <>
            <Notice
                tone="waiting"
                icon="alert-circle"
                message={`${describeError(error)} ${t('location.orCity')}`}
            />
            {error.code === 'LOCATION_DENIED' && openLocationSettings && (
                <Button
                    variant="link"
                    label={t('location.openSettings')}
                    onPress={openLocationSettings}
                />
            )}
        </>
    );
}
