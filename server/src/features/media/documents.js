import { readFile } from 'node:fs/promises';
import { Refusal } from '@expert-market/domain/errors';

/** By sniffed type: what a whole file must also contain, and the refusal if it does not. */
export const DOCUMENT_FORMATS = {
    pdf: { extension: 'pdf', mark: '%%EOF', otherwise: 'DAMAGED_FILE' },
    docx: { extension: 'docx', mark: 'PK\x05\x06', otherwise: 'DAMAGED_FILE' },
    // Old Word files share their container with spreadsheets and installers.
    cfb: {
        extension: 'doc',
        contentType: 'application/msword',
        mark: Buffer.from('WordDocument', 'utf16le'),
        otherwise: 'UNSUPPORTED_FILE',
    },
};

export async function prepareDocument(upload, { ext, mime }) {
    const { extension, contentType = mime, mark, otherwise } = DOCUMENT_FORMATS[ext];
    if (!(await readFile(upload)).includes(mark)) throw new Refusal(otherwise);
    return { file: upload, extension, kind: 'document', contentType };
}
