import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { loadOlder, syncThread } from '../../stores/chat/threads';
import { useOutbox } from '../../stores/outbox';
import { useUser } from '../../stores/session';
import { rowsOf } from '../../utils/chat/thread';
import { nameOf } from '../../utils/chat/words';
import { ReportSheet } from '../safety/ReportSheet';
import { EmptyState, ErrorState, Fill, Skeleton } from '../ui';
import { Bubble } from './Bubble';
import { ClosedNotice } from './ClosedNotice';
import { Composer } from './Composer';
import { styles } from './styles/Conversation.styles';

/** Where history is still to come: `fetching` is null, under way, or has its `error`. */
function Missing({ fetching, onRetry }) {
    if (!fetching) return null;
    return fetching.error ? (
        <ErrorState error={fetching.error} onRetry={onRetry} />
    ) : (
        <Skeleton rows={1} />
    );
}

export function Thread({ thread, conversation }) {
    const { t } = useTranslation();
    const user = useUser();
    const entries = useOutbox((outbox) => outbox.entries);
    const [reportedId, setReportedId] = useState(null);
    const list = useRef(null);
    const { id, partner, canMessage } = conversation;
    const hasHistory = thread.conversation !== undefined;
    const name = nameOf(partner, t);
    const rows = rowsOf({ ...thread, conversation }, entries, user.id);
    return (
        <>
            {rows.length === 0 && (hasHistory || conversation.lastSeq === 0) ? (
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
                            canMessage={canMessage}
                            onReport={partner.isDeleted ? null : setReportedId}
                        />
                    )}
                    onEndReached={() => !thread.older && loadOlder(id)}
                    ListFooterComponent={
                        <Missing
                            fetching={hasHistory ? thread.older : { error: thread.error }}
                            onRetry={() => (hasHistory ? loadOlder(id) : syncThread(id))}
                        />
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
                    <ClosedNotice partner={partner} />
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
