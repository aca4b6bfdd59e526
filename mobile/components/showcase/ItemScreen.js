import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../hooks/useCatalog';
import { useBoardCopy, useRouteItem } from '../../hooks/useListings';
import { useUser } from '../../stores/session';
import { goBack } from '../../utils/navigation';
import { MessageButton } from '../chat/MessageButton';
import { Fact } from '../listings/Fact';
import { ListingDetails } from '../listings/ListingDetails';
import { RecordScreen } from '../listings/RecordScreen';
import { ReportButton } from '../safety/ReportButton';
import { Button, Card, Content, Notice, Price, Row, Screen, Tag, Text } from '../ui';
import { ItemPhotos } from './ItemPhotos';

function ItemPage({ item }) {
    const { t } = useTranslation();
    const { id, ownerId, ownerName, price, cityName } = item;
    const { icon, label } = useCategories().categoryOf(item.category);
    const isOwn = ownerId === useUser().id;
    const report = (
        <ReportButton
            targetType="item"
            targetId={id}
            ownerId={ownerId}
            ownerName={ownerName}
            onBlocked={goBack}
        />
    );
    const footer = isOwn ? (
        <Button
            icon="create-outline"
            label={t('showcase.edit')}
            onPress={() => router.push(`/showcase/${id}/edit`)}
        />
    ) : (
        <MessageButton
            userId={ownerId}
            contextType="showcase"
            contextId={id}
            label={t('showcase.messageSeller')}
        />
    );
    return (
        <Screen title={t(`showcase.kinds.${item.kind}`)} actions={!isOwn && report} footer={footer}>
            <Content>
                {item.state === 'hidden' && (
                    <Notice tone="neutral" icon="eye-off" message={t('showcase.hiddenNotice')} />
                )}
                <ItemPhotos photos={item.photos} thumbnails={item.thumbnails} />
                <Card>
                    <Text variant="title" role="heading" aria-level={2}>
                        {item.title}
                    </Text>
                    <Row>
                        <Tag icon={icon} label={label} />
                    </Row>
                    <Price min={price} max={price} currency={item.currency} />
                    <Fact
                        icon="location-outline"
                        parts={[cityName && `${cityName}, ${item.countryCode}`]}
                    />
                </Card>
                <ListingDetails
                    listing={item}
                    author={{ id: ownerId, name: ownerName, photoUrl: item.ownerPhotoUrl }}
                />
            </Content>
        </Screen>
    );
}

export function ItemScreen() {
    const { t } = useTranslation();
    return (
        <RecordScreen title={t('boards.showcase')} query={useBoardCopy(useRouteItem())}>
            {(item) => <ItemPage item={item} />}
        </RecordScreen>
    );
}
