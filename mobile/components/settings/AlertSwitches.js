import { NOTIFICATION_TYPES } from '@expert-market/domain/notifications';
import { useTranslation } from 'react-i18next';
import { muteNotifications } from '../../api/account';
import { useAction } from '../../hooks/useAction';
import { setUser, useUser } from '../../stores/session';
import { Menu, SwitchRow } from '../ui';

/** A switch moves only once the server has saved it. */
export function AlertSwitches() {
    const { t } = useTranslation();
    const user = useUser();
    const muted = user.mutedNotifications;
    const [flip, isSaving, flipped] = useAction(
        (type) =>
            muteNotifications(
                muted.includes(type) ? muted.filter((other) => other !== type) : [...muted, type],
            ),
        (saved) => setUser({ ...user, ...saved }),
    );
    return (
        <Menu>
            {NOTIFICATION_TYPES.map((type) => (
                <SwitchRow
                    key={type}
                    label={t(`notifications.types.${type}`)}
                    value={!muted.includes(type)}
                    disabled={isSaving}
                    isBusy={isSaving && type === flipped}
                    onChange={() => flip(type)}
                />
            ))}
        </Menu>
    );
}
