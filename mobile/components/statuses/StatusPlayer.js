import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deleteStatus } from '../../api/statuses';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { confirm } from '../../stores/feedback';
import { useUser } from '../../stores/session';
import { goBack } from '../../utils/navigation';
import { MessageButton } from '../chat/MessageButton';
import { ReportButton } from '../safety/ReportButton';
import { Avatar, Button, Fill, IconButton, Row, Text, useStatusBar } from '../ui';
import { refreshStatuses } from './queries';
import { StatusPhoto } from './StatusPhoto';
import { StatusSteps } from './StatusSteps';
import { styles } from './styles/StatusPlayer.styles';

function OwnerActions({ status, isOnly, onPause }) {
    const { t } = useTranslation();
    const [remove, isRemoving] = useAction(deleteStatus, () => {
        if (isOnly) goBack();
        return refreshStatuses();
    });
    async function askToDelete() {
        onPause();
        const question = { title: t('statuses.deleteTitle'), message: t('statuses.deleteMessage') };
        if (await confirm({ ...question, confirmLabel: t('actions.delete'), isDestructive: true }))
            remove(status.id);
    }
    return (
        <>
            <Button
                variant="secondary"
                label={t('statuses.views', { count: status.viewCount })}
                style={styles.mainAction}
                onPress={() => router.push(`/statuses/views/${status.id}`)}
            />
            <IconButton
                icon="trash-outline"
                variant="onDark"
                label={t('statuses.delete')}
                disabled={isRemoving}
                onPress={askToDelete}
            />
        </>
    );
}

/** Plays one person's Statuses from the first unseen, and rests on the last. */
export function StatusPlayer({ statuses }) {
    const { t } = useTranslation();
    const format = useFormat();
    const insets = useSafeAreaInsets();
    const isInFront = useIsFocused();
    const isOwn = useUser().id === statuses[0].ownerId;
    // Kept as a time, so that the place holds when an earlier Status expires or is deleted.
    const [from, setFrom] = useState(
        () => (statuses.find((each) => !each.viewed) ?? statuses[0]).createdAt,
    );
    const [loadedId, setLoadedId] = useState(null);
    const [isPaused, setPaused] = useState(false);
    const [isHeld, setHeld] = useState(false);
    useStatusBar('light');

    const status = statuses.find((each) => each.createdAt >= from) ?? statuses.at(-1);
    const index = statuses.indexOf(status);
    const previous = statuses[index - 1]?.createdAt;
    const next = statuses[index + 1]?.createdAt;
    const isPlaying = loadedId === status.id && isInFront && !isPaused && !isHeld;

    return (
        <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <View style={styles.band}>
                <StatusSteps
                    statuses={statuses}
                    index={index}
                    isRunning={isPlaying}
                    onEnd={() => setFrom(next)}
                />
                <Row>
                    <Avatar name={status.displayName} url={status.photoUrl} size={40} />
                    <Fill>
                        <Text variant="label" color="white" role="heading" numberOfLines={1}>
                            {status.displayName}
                        </Text>
                        <Text variant="caption" color="onNavy">
                            {format.age(status.createdAt)}
                        </Text>
                    </Fill>
                    {next && (
                        <IconButton
                            icon={isPaused ? 'play' : 'pause'}
                            variant="onDark"
                            label={isPaused ? t('statuses.play') : t('statuses.pause')}
                            onPress={() => setPaused(!isPaused)}
                        />
                    )}
                    <IconButton
                        icon="close"
                        variant="onDark"
                        label={t('actions.close')}
                        onPress={goBack}
                    />
                </Row>
            </View>
            <StatusPhoto
                key={status.id}
                status={status}
                countsAsView={!isOwn}
                onLoad={() => setLoadedId(status.id)}
                onPrevious={() => previous && setFrom(previous)}
                onNext={() => next && setFrom(next)}
                onHold={setHeld}
            />
            <View style={styles.band}>
                {status.caption ? (
                    <Text color="white" numberOfLines={8} style={styles.caption}>
                        {status.caption}
                    </Text>
                ) : null}
                <Row>
                    <IconButton
                        icon="chevron-back"
                        variant="onDark"
                        label={t('statuses.previous')}
                        disabled={!previous}
                        onPress={() => setFrom(previous)}
                    />
                    <Row style={styles.actions}>
                        <MessageButton
                            variant="secondary"
                            userId={status.ownerId}
                            label={t('statuses.reply')}
                            style={styles.mainAction}
                        />
                        <ReportButton
                            variant="onDark"
                            targetType="status"
                            targetId={status.id}
                            ownerId={status.ownerId}
                            ownerName={status.displayName}
                            onOpenChange={setPaused}
                            onBlocked={goBack}
                        />
                        {isOwn && (
                            <OwnerActions
                                status={status}
                                isOnly={statuses.length === 1}
                                onPause={() => setPaused(true)}
                            />
                        )}
                    </Row>
                    <IconButton
                        icon="chevron-forward"
                        variant="onDark"
                        label={t('statuses.next')}
                        disabled={!next}
                        onPress={() => setFrom(next)}
                    />
                </Row>
            </View>
        </View>
    );
}
