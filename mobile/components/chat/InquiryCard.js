import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fill, Icon, Text, Touchable } from '../ui';
import { styles } from './styles/Bubble.styles';

const LISTINGS = {
    job: { icon: 'briefcase', path: '/jobs' },
    showcase: { icon: 'pricetag', path: '/showcase' },
};

/** Names the job or item of an inquiry. The title is null once it is gone, and unknown offline. */
export function InquiryCard({ contextType, contextId, contextTitle, isDraft }) {
    const { t } = useTranslation();
    const { icon, path } = LISTINGS[contextType];
    const about = t(`chat.about.${contextType}`);
    const words = (
        <>
            <Icon name={icon} color="primaryInk" />
            <Fill>
                <Text variant="caption" color="primaryInk">
                    {about}
                </Text>
                {contextTitle !== undefined && (
                    <Text variant="label" numberOfLines={2}>
                        {contextTitle ?? t('states.gone')}
                    </Text>
                )}
            </Fill>
        </>
    );
    if (isDraft || !contextTitle) return <View style={styles.inquiry}>{words}</View>;
    return (
        <Touchable
            label={`${about}: ${contextTitle}`}
            style={styles.inquiry}
            onPress={() => router.push(`${path}/${contextId}`)}
        >
            {words}
        </Touchable>
    );
}
