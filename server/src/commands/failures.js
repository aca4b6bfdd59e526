import { OperatorError } from '../platform/config.js';
import { isDiskFull } from '../platform/errors.js';

const DATABASE_ADVICE = 'Check DATABASE_URL, and that PostgreSQL is running.';

/** A plain message for what the operator can put right. Undefined for a fault of the program's. */
function explainFailure(error) {
    if (error instanceof OperatorError) return error.message;
    // A host name with several addresses fails once for each.
    if (error instanceof AggregateError) return explainFailure(error.errors[0]);
    if (isDiskFull(error)) return 'A disk is full. Make room, and try again.';
    if (error.code === 'EADDRINUSE') return `Port ${error.port} is in use. Set PORT to another.`;
    if (error.syscall === 'listen')
        return `Cannot serve there (${error.message}). Check HOST and PORT.`;
    if (error.syscall === 'connect')
        return `Cannot reach ${error.address}:${error.port}. Check DATABASE_URL and S3_ENDPOINT, and that those servers are running.`;
    if (error.syscall === 'getaddrinfo')
        return `No machine is named ${error.hostname}. Check HOST, DATABASE_URL and S3_ENDPOINT.`;
    if (error.syscall) return `Cannot use a file or folder. ${error.message}`;
    if (error.severity === 'FATAL')
        return `PostgreSQL refused: ${error.message}. ${DATABASE_ADVICE}`;
    if (/^SQLITE_(NOTADB|CORRUPT|CANTOPEN|READONLY|BUSY)/.test(error.code)) {
        return `Cannot use the database in DATA_DIR: ${error.message}.`;
    }
    return undefined;
}

/** Runs a command. A failure ends the process, even if connections are still open. */
export async function runCommand(command) {
    try {
        await command();
    } catch (error) {
        console.error(explainFailure(error) ?? error);
        process.exit(1);
    }
}
