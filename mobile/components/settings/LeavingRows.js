import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../api/account';
import { useAction } from '../../hooks/useAction';
import { confirm, showToast } from '../../stores/feedback';
import { useUnsentCount } from '../../stores/outbox';
import { signOut } from '../../stores/session';
import { Menu, MenuRow } from '../ui';

export function LeavingRows() {
    const { t } = useTranslation();
    const unsent = useUnsentCount();
    const [remove, isRemoving] = useAction(deleteAccount, () => {
        showToast(t('settings.deleted'));
        signOut();
    });

    async function askToSignOut() {
        const question = {
            title: t('settings.signOutTitle'),
            message: unsent
                ? t('settings.unsent', { count: unsent })
                : t('settings.signOutMessage'),
            confirmLabel: t('settings.signOut'),
            icon: 'log-out-outline',
            isDestructive: unsent > 0,
        };
        if (await confirm(question)) signOut();
    }

    async function askToDelete() {
        const question = {
            title: t('settings.deleteTitle'),
            message: t('settings.deleteMessage'),
            confirmLabel: t('settings.deleteForGood'),
            icon: 'trash-outline',
            isDestructive: true,
        };
        if (await confirm(question)) remove();
    }

    return (
        <Menu>
            <MenuRow
                icon="log-out-outline"
                label={t('settings.signOut')}
                trailing={null}
                onPress={askToSignOut}
            />
            <MenuRow
                icon="trash-outline"
                label={t('settings.delete')}
                isDestructive
                trailing={null}
                hint={isRemoving ? t('settings.deleting') : undefined}
                disabled={isRemoving}
                onPress={askToDelete}
            />
        </Menu>
    );
}
