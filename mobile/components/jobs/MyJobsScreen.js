import { myJobPages } from '../../api/listings';
import { MyListings } from '../listings/MyListings';
import { JobCard } from './JobCard';

export function MyJobsScreen() {
    return (
        <MyListings
            kind="jobs"
            icon="briefcase"
            pages={myJobPages}
            renderItem={(job) => <JobCard job={job} />}
        />
    );
}
