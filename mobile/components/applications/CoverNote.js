import { useTranslation } from 'react-i18next';
import { DocumentLink } from '../media';
import { ExpandableText } from '../ui';

export function CoverNote({ application: { note, attachmentUrl, attachmentName } }) {
    const { t } = useTranslation();
    return (
        <>
            <ExpandableText>{note}</ExpandableText>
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
