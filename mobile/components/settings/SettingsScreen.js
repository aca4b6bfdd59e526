import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../stores/session';
import { Content, LanguagePicker, Menu, MenuRow, Screen, Section, Text } from '../ui';
import { AlertSwitches } from './AlertSwitches';
import { LeavingRows } from './LeavingRows';
import { OperatorLinks } from './OperatorLinks';

export function SettingsScreen() {
    const { t } = useTranslation();
    const { email, hasPassword, locationMode, cityName } = useUser();
    return (
        <Screen title={t('settings.title')}>
            <Content>
                <Section title={t('form.language')}>
                    <LanguagePicker />
                </Section>
                <Section title={t('settings.account')}>
                    {email && <Text>{t('settings.signedInAs', { email })}</Text>}
                    <Menu>
                        <MenuRow
                            icon="location-outline"
                            label={t('settings.location')}
                            hint={t(`settings.modes.${locationMode}`, { place: cityName })}
                            onPress={() => router.push('/location')}
                        />
                        {hasPassword && (
                            <MenuRow
                                icon="lock-closed-outline"
                                label={t('passwords.change')}
                                onPress={() => router.push('/settings/password')}
                            />
                        )}
                        <MenuRow
                            icon="ban"
                            label={t('settings.blocked')}
                            onPress={() => router.push('/settings/blocked')}
                        />
                    </Menu>
                </Section>
                <Section title={t('settings.alerts')}>
                    <Text>{t('settings.alertsHint')}</Text>
                    <AlertSwitches />
                </Section>
                <OperatorLinks />
                <LeavingRows />
                <Text variant="caption">
                    {t('settings.version', { version: Constants.expoConfig.version })}
                </Text>
            </Content>
        </Screen>
    );
}
