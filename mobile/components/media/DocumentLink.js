import { downloadDocument } from '../../api/media';
import { useAction } from '../../hooks/useAction';
import { openDocument } from '../../services/media';
import { Button } from '../ui';

/** Fetches a private document as the signed-in person, and hands it to the device. */
export function DocumentLink({ url, fileName, label = fileName, ...props }) {
    const [open, isOpening] = useAction(() => downloadDocument(url).then(openDocument));
    return (
        <Button
            variant="tinted"
            icon="document-attach"
            label={label}
            isBusy={isOpening}
            onPress={() => open()}
            {...props}
        />
    );
}
