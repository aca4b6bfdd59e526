import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a downloaded document to the phone's viewers. Only the latest stays on the device. */
export async function openDocument({ bytes, fileName, mimeType }) {
    const folder = new Directory(Paths.cache, 'documents');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, fileName);
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType });
}
