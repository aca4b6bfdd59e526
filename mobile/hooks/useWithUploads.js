import { useState } from 'react';

/** The same form, for one with files: it waits for them, and counts them as unsaved work. */
export function useWithUploads(form) {
    const [isUploading, setUploading] = useState(false);
    return { ...form, isDirty: form.isDirty || isUploading, isUploading, setUploading };
}
