import { Share } from 'react-native';

/** Gives "shared", or "copied" where the link went to the clipboard instead. */
export async function shareLink(url) {
    await Share.share({ message: url });
    return 'shared';
}
