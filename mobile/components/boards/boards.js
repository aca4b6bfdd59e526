import { router } from 'expo-router';
import { ExpertCard } from '../experts/ExpertCard';
import { JobCard } from '../jobs/JobCard';
import { ItemTile, TILE_GRID } from '../showcase/ItemTile';

const jobs = {
    icon: 'briefcase',
    kind: 'jobs',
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
        layout: TILE_GRID,
        draw: (item, currency) => <ItemTile item={item} currency={currency} />,
    },
};
