import { router } from 'expo-router';
import { noteListingChange } from '../../hooks/useListings';
import { goBack } from '../../utils/navigation';

export const openSaved = (kind) => (listing) => {
    noteListingChange(kind, listing);
    router.replace(`/${kind}/${listing.id}`);
};

export const leaveSaved = (kind) => (listing) => {
    noteListingChange(kind, listing);
    goBack();
};
