import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const documentsFolder = () => new Directory(Paths.cache, 'documents');

function deleteDocuments() {
    if (documentsFolder().exists) documentsFolder().delete();
}

/** Removes the documents and pictures that were fetched as the person who is signing out. */
export async function forgetDownloads() {
    deleteDocuments();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Hands a downloaded document to the phone's viewers. Only the latest stays on the device. */
export async function openDocument({ bytes, fileName, mimeType }) {
    deleteDocuments();
    const folder = documentsFolder();
    folder.create();
    const file = new File(folder, fileName);
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType });
}
