/** Taps a control that opens the browser's file chooser, and gives it one file. */
export async function chooseFile(control, name, mimeType, buffer) {
    const opening = control.page().waitForEvent('filechooser');
    await control.click();
    await (await opening).setFiles({ name, mimeType, buffer });
}

export const choosePhoto = (control, buffer) =>
    chooseFile(control, 'photo.jpg', 'image/jpeg', buffer);
