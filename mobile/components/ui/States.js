import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../constants/theme';
import { describeError } from '../../utils/describeError';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { styles } from './styles/States.styles';
import { Text } from './Text';

/** `action` holds the props of the button that leads on from here. */
export function EmptyState({ icon = 'search', title, hint, action, children }) {
    return (
        <View style={styles.state}>
            <View style={styles.iconDisc}>
                <Icon name={icon} size={32} color="primary" />
            </View>
            <Text variant="heading" style={styles.words}>
                {title}
            </Text>
            {hint && <Text style={styles.words}>{hint}</Text>}
            {action && <Button variant="tinted" style={styles.action} {...action} />}
            {children}
        </View>
    );
}

// A link that was cut short holds something that is no id at all.
const isBrokenLink = (error) => error?.code === 'INVALID_INPUT' && Boolean(error.fields?.id);

export const isGone = (error) =>
    error?.code === 'NOT_FOUND' || error?.code === 'FORBIDDEN' || isBrokenLink(error);

export function ErrorState({ error, onRetry }) {
    const { t } = useTranslation();
    const hint = isBrokenLink(error) ? t('errors.NOT_FOUND') : describeError(error);
    if (isGone(error)) return <EmptyState icon="eye-off" title={t('states.gone')} hint={hint} />;
    return (
        <EmptyState
            icon={error.code === 'OFFLINE' ? 'cloud-offline' : 'alert-circle'}
            title={t('states.failed')}
            hint={hint}
            action={{ label: t('actions.retry'), icon: 'refresh', onPress: () => onRetry() }}
        />
    );
}

/** A line that says what is being waited for. */
export function Working({ label }) {
    return (
        <Row role="status">
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text variant="caption">{label}</Text>
        </Row>
    );
}

export function Skeleton({ rows = 4 }) {
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('states.loading')}
            style={styles.skeleton}
        >
            {Array.from({ length: rows }, (_, index) => (
                <View key={index} style={styles.skeletonCard}>
                    <View style={styles.skeletonDisc} />
                    <View style={styles.skeletonLines}>
                        <View style={[styles.skeletonBar, styles.shortBar]} />
                        <View style={styles.skeletonBar} />
                    </View>
                </View>
            ))}
        </View>
    );
}

/** Draws `children(data)`, cached data too, or else the loading, offline or error state. */
export function Loaded({ query: { data, error, refetch }, children }) {
    if (data !== undefined && !isGone(error)) return children(data);
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
}
