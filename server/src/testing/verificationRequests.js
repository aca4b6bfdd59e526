import { uploadDocument } from './media.js';

export const requestVerification = async (person) =>
    person.post('/verification-requests', {
        documentId: (await uploadDocument(person, 'verification')).id,
    });
