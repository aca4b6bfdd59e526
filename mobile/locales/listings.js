export default {
    en: {
        errors: {
            ALREADY_APPLIED: 'You have already applied for this job.',
            JOB_CLOSED: 'This job no longer takes applications.',
            OWN_JOB: 'You cannot apply for your own job.',
            APPLICATION_WITHDRAWN: 'The applicant has withdrawn.',
        },
        problems: {
            DEADLINE_PASSED: 'That deadline is over. Choose today or a later day.',
        },
    },
    fr: {
        errors: {
            ALREADY_APPLIED: 'Vous avez déjà postulé à cette offre.',
            JOB_CLOSED: 'Cette offre n’accepte plus de candidatures.',
            OWN_JOB: 'Vous ne pouvez pas postuler à votre propre offre.',
            APPLICATION_WITHDRAWN: 'Cette candidature a été retirée.',
        },
        problems: {
            DEADLINE_PASSED: 'Cette date limite est passée. Choisissez aujourd’hui ou plus tard.',
        },
    },
    sw: {
        errors: {
            ALREADY_APPLIED: 'Tayari umeomba kazi hii.',
            JOB_CLOSED: 'Kazi hii haipokei maombi tena.',
            OWN_JOB: 'Huwezi kuomba kazi uliyoitangaza mwenyewe.',
            APPLICATION_WITHDRAWN: 'Mwombaji ameondoa ombi lake.',
        },
        problems: {
            DEADLINE_PASSED: 'Tarehe hiyo ya mwisho imepita. Chagua leo au siku ya baadaye.',
        },
    },
};
