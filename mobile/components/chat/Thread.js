import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { loadOlder } from '../../stores/chat/threads';
import { useOutbox } from '../../stores/outbox';
import { useUser } from '../../stores/session';
import { rowsOf } from '../../utils/chat/thread';
import { nameOf } from '../../utils/chat/words';
import { ReportSheet } from '../safety/ReportSheet';
import { EmptyState, ErrorState, Fill, Notice, Skeleton } from '../ui';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { styles } from './styles/Conversation.styles';

function Older({ older, onRetry }) {
    if (!older) return null;
    return older.error ? (
        <ErrorState error={older.error} onRetry={onRetry} />
    ) : (
        <Skeleton rows={1} />
    );
}

export function Thread({ thread }) {
    const { t } = useTranslation();
    const user = useUser();
    const entries = useOutbox((outbox) => outbox.entries);
    const [reportedId, setReportedId] = useState(null);
    const list = useRef(null);
    const { id, partner, canMessage } = thread.conversation;
    const name = nameOf(partner, t);
    const rows = rowsOf(thread, entries, user.id);
    return (
        <>
            {rows.length === 0 ? (
                <Fill>
                    <EmptyState
                        icon="chatbubbles"
                        title={t('chat.noMessages')}
                        hint={t('chat.sayHello')}
                    />
                </Fill>
            ) : (
                <FlatList
                    ref={list}
                    inverted
                    role="list"
                    tabIndex={0}
                    aria-label={t('chat.messages')}
                    data={rows}
                    renderItem={({ item }) => (
                        <Bubble
                            message={item}
                            onReport={partner.isDeleted ? null : setReportedId}
                        />
                    )}
                    onEndReached={() => !thread.older && loadOlder(id)}
                    ListFooterComponent={
                        <Older older={thread.older} onRetry={() => loadOlder(id)} />
                    }
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.messages}
                />
            )}
            <View style={styles.foot}>
                {canMessage ? (
                    <Composer
                        conversationId={id}
                        partnerName={name}
                        onQueued={() => list.current?.scrollToOffset({ offset: 0 })}
                    />
                ) : (
                    <Notice
                        tone="neutral"
                        message={t('errors.CANNOT_MESSAGE')}
                        style={styles.closed}
                    />
                )}
            </View>
            {reportedId && (
                <ReportSheet
                    targetType="message"
                    targetId={reportedId}
                    ownerId={partner.id}
                    ownerName={name}
                    onClose={() => setReportedId(null)}
                />
            )}
        </>
    );
}
