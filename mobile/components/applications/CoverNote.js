import { useTranslation } from 'react-i18next';
import { DocumentLink } from '../media';
import { Text } from '../ui';

export function CoverNote({ application: { note, attachmentUrl, attachmentName } }) {
    const { t } = useTranslation();
    return (
        <>
            {note ? <Text selectable>{note}</Text> : null}
            {attachmentUrl && (
                <DocumentLink
                    url={attachmentUrl}
                    fileName={attachmentName}
                    label={attachmentName ?? t('applications.attachment')}
                />
            )}
        </>
    );
}
