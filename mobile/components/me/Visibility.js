import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeProfile, switchExpertMode } from '../../api/account';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../stores/feedback';
import { refreshUser, setProfile, useUser } from '../../stores/session';
import { PointMap } from '../map/PointMap';
import { Button, Menu, Sheet, SwitchRow, Text } from '../ui';

/** Each switch shows only what the server has confirmed. */
export function Visibility() {
    const { t } = useTranslation();
    const { profile, publicPoint, locationMode } = useUser();
    const [isPreviewing, setPreviewing] = useState(false);
    const [switchMode, isSwitching] = useAction(switchExpertMode, setProfile);
    const [setGlobal, isSettingGlobal] = useAction(
        (globalVisible) => changeProfile({ globalVisible }),
        setProfile,
    );
    // The whole account, since this moves the pin too.
    const [setExact, isSettingExact] = useAction((exactPin) =>
        changeProfile({ exactPin }).then(refreshUser),
    );
    const isExact = profile.exactPin && locationMode === 'gps';

    function turnOn() {
        setPreviewing(false);
        switchMode(true);
    }

    async function askForExact(isWanted) {
        const question = {
            title: t('me.exactTitle'),
            message: t('me.exactMessage'),
            confirmLabel: t('me.turnOn'),
            icon: 'locate',
        };
        if (!isWanted || (await confirm(question))) setExact(isWanted);
    }

    return (
        <Menu>
            <SwitchRow
                icon="radio"
                label={t('me.expertMode')}
                hint={profile.expertMode ? t('me.expertModeOn') : t('me.expertModeOff')}
                value={profile.expertMode}
                isBusy={isSwitching}
                onChange={(on) => (on ? setPreviewing(true) : switchMode(false))}
            />
            <SwitchRow
                icon="earth"
                label={t('me.global')}
                hint={t('me.globalHint')}
                value={profile.globalVisible}
                isBusy={isSettingGlobal}
                onChange={setGlobal}
            />
            {(locationMode === 'gps' || profile.exactPin) && (
                <SwitchRow
                    icon="locate"
                    label={t('me.exact')}
                    hint={t('me.exactHint')}
                    value={profile.exactPin}
                    isBusy={isSettingExact}
                    onChange={askForExact}
                />
            )}
            {isPreviewing && (
                <Sheet title={t('me.pinTitle')} onClose={() => setPreviewing(false)}>
                    <PointMap
                        point={publicPoint}
                        isApproximate={!isExact}
                        label={t('me.pinTitle')}
                        height={180}
                    />
                    <Text>{isExact ? t('me.exactMessage') : t('me.pinApproximate')}</Text>
                    <Button label={t('me.turnOn')} onPress={turnOn} />
                </Sheet>
            )}
        </Menu>
    );
}
