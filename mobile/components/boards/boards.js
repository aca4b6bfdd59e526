import { router } from 'expo-router';
import { ExpertCard } from '../experts/ExpertCard';
import { JobCard } from '../jobs/JobCard';
import { ItemTile, TILE_GRID } from '../showcase/ItemTile';

const jobs = {
    icon: 'briefcase',
    kind: 'jobs',
    shortcuts: [
        { icon: 'paper-plane', words: 'applications.mine', path: '/applications' },
        { icon: 'briefcase', words: 'jobs.mine', path: '/jobs/mine' },
    ],
    draw: (job, currency) => <JobCard job={job} currency={currency} />,
};

/** `kind` is what can be posted to a board; `layout` holds its list's props. */
export const BOARDS = {
    expertsGlobal: {
        icon: 'earth',
        draw: (expert, currency) => (
            <ExpertCard
                expert={expert}
                currency={currency}
                onPress={() => router.push(`/profiles/${expert.id}`)}
            />
        ),
    },
    jobsLocal: jobs,
    jobsGlobal: jobs,
    showcase: {
        icon: 'pricetags',
        kind: 'showcase',
        shortcuts: [{ icon: 'pricetags', words: 'showcase.mine', path: '/showcase/mine' }],
        layout: TILE_GRID,
        draw: (item, currency) => <ItemTile item={item} currency={currency} />,
    },
};
