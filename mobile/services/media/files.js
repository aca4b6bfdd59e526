import { Refusal } from '@expert-market/domain/errors';
import { Directory, File, Paths } from 'expo-file-system';

/** The unit in which the picker gives a video's length. */
export const DURATION_UNIT_MS = 1;

const keptFolder = () => new Directory(Paths.document, 'unsent');
// Found by name each time, since iOS moves an app's folders when it is updated.
const onDevice = ({ uri, keptAs }) => (keptAs ? new File(keptFolder(), keptAs) : new File(uri));

export const sizeOf = async (uri) => new File(uri).size;
export const previewUri = async (file) => onDevice(file).uri;

/** What FormData takes as the file's contents. */
export async function formPartOf(file) {
    const { exists, uri } = onDevice(file);
    if (!exists) throw new Refusal('FILE_GONE');
    return { uri, name: file.name, type: file.mimeType };
}

/** Copies a picked file out of the cache, which the system may empty while the app is closed. */
export async function keepFile(file) {
    const original = new File(file.uri);
    const kept = { ...file, keptAs: file.id + original.extension };
    keptFolder().create({ idempotent: true });
    original.copy(onDevice(kept));
    return { ...kept, uri: onDevice(kept).uri };
}

const deleteIfPresent = (entry) => entry.exists && entry.delete();

export const discardFile = async (file) => deleteIfPresent(onDevice(file));
export const discardKeptFiles = async () => deleteIfPresent(keptFolder());
