import {
    MAX_CREDENTIALS,
    areSameCredentials,
    credentialList,
} from '@expert-market/domain/profileSections';
import { useTranslation } from 'react-i18next';
import { TextField, WholeNumberField } from '../form';
import { Entries } from './Entries';
import { SectionScreen } from './SectionScreen';

function Credentials({ form }) {
    const { t } = useTranslation();
    return (
        <Entries
            form={form}
            max={MAX_CREDENTIALS}
            blank={{ title: '', issuer: '', year: null }}
            titleOf={(number) => t('me.credentialNumber', { number })}
            addLabel={t('me.addCredential')}
        >
            {(field) => (
                <>
                    <TextField {...field('title')} label={t('me.credentialTitle')} />
                    <TextField {...field('issuer')} label={t('me.issuer')} />
                    <WholeNumberField {...field('year')} label={t('me.year')} />
                </>
            )}
        </Entries>
    );
}

export const CredentialsScreen = () => (
    <SectionScreen
        section="credentials"
        schema={credentialList}
        costsBadge={({ items }, profile) => !areSameCredentials(items, profile.credentials)}
        Fields={Credentials}
    />
);
