import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../stores/session';
import { IconButton } from '../ui';
import { ReportSheet } from './ReportSheet';

/** A flag that opens report and block. It draws nothing on one's own content. */
export function ReportButton({ variant, onOpenChange, ...target }) {
    const { t } = useTranslation();
    const { id } = useUser();
    const [isOpen, setOpen] = useState(false);
    if (target.ownerId === id) return null;

    function show(open) {
        setOpen(open);
        onOpenChange?.(open);
    }

    return (
        <>
            <IconButton
                icon="flag-outline"
                variant={variant}
                label={t('safety.open')}
                onPress={() => show(true)}
            />
            {isOpen && <ReportSheet {...target} onClose={() => show(false)} />}
        </>
    );
}
