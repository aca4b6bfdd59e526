export default {
    en: {
        samples: {
            label: 'Sample world: these people are invented',
            tryAs: 'Try a sample account',
            roles: {
                client: 'Client',
                expert: 'Expert',
                poster: 'Job poster',
                moderator: 'Moderator',
            },
        },
        problems: {
            UNKNOWN_PLACE: 'Choose a place from the list',
        },
    },
    fr: {
        samples: {
            label: 'Démo : ces personnes sont fictives',
            tryAs: 'Essayer un compte de démo',
            roles: {
                client: 'Cliente',
                expert: 'Expert',
                poster: 'Recruteuse',
                moderator: 'Modérateur',
            },
        },
        problems: {
            UNKNOWN_PLACE: 'Choisissez un lieu dans la liste',
        },
    },
    sw: {
        samples: {
            label: 'Mfano tu: watu hawa si halisi',
            tryAs: 'Jaribu akaunti ya mfano',
            roles: {
                client: 'Mteja',
                expert: 'Mtaalamu',
                poster: 'Mwajiri',
                moderator: 'Msimamizi',
            },
        },
        problems: {
            UNKNOWN_PLACE: 'Chagua mahali kwenye orodha',
        },
    },
};
