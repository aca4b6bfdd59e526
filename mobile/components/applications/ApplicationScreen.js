import { useTranslation } from 'react-i18next';
import { useRouteApplication } from '../../hooks/useListings';
import { Content, Loaded, Screen } from '../ui';
import { ApplicationCard } from './ApplicationCard';
import { CoverNote } from './CoverNote';

export function ApplicationScreen() {
    const { t } = useTranslation();
    return (
        <Screen title={t('applications.one')}>
            <Loaded query={useRouteApplication()}>
                {(application) => (
                    <Content>
                        <ApplicationCard application={application}>
                            <CoverNote application={application} />
                        </ApplicationCard>
                    </Content>
                )}
            </Loaded>
        </Screen>
    );
}
