const TIME_TO_START_MS = 60_000;

// A browser asks the server again before it shows a private file.
export async function forgetDownloads() {}

export async function openDocument({ bytes, fileName, mimeType }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), TIME_TO_START_MS);
}
