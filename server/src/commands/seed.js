import { seedExperts } from '../features/samples/index.js';
import { showProgress } from './progress.js';
import { withData } from './withData.js';

export async function seed({ experts: count, seed }) {
    await withData((data) =>
        seedExperts(data, { count, seed, onProgress: showProgress('Experts') }),
    );
    return `Added ${count.toLocaleString('en')} sample experts.`;
}
