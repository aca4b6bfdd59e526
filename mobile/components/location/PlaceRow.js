import { MenuRow } from '../ui';
import { styles } from './styles/PlaceRow.styles';

const surroundingsOf = ({ region, countryName }) =>
    [region, countryName].filter(Boolean).join(', ');

export const describePlace = (place) => `${place.name}, ${surroundingsOf(place)}`;

/** A line of a list of suggestions. */
export function SuggestionRow(props) {
    return <MenuRow trailing={null} style={styles.suggestion} {...props} />;
}

export function PlaceRow({ place, ...props }) {
    return (
        <SuggestionRow
            icon={place.kind === 'region' ? 'map' : 'location'}
            label={place.name}
            hint={surroundingsOf(place)}
            aria-label={describePlace(place)}
            accessibilityHint={undefined}
            {...props}
        />
    );
}
