export default {
    en: {
        welcome: {
            headline: 'Find an expert near\u00a0you',
            tagline:
                'See who is available now, compare and chat. You agree and pay outside the app.',
            email: 'Email',
            password: 'Password',
            passwordHint: 'At least 8 characters',
            signIn: 'Sign in',
            register: 'Create account',
            toRegister: 'Sign up',
            toSignIn: 'Sign in',
        },
        errors: {
            EMAIL_TAKEN: 'That email already has an account. Sign in instead.',
            WRONG_CREDENTIALS: 'The email or password is wrong.',
            ACCOUNT_SUSPENDED: 'This account is suspended.',
        },
    },
    fr: {
        welcome: {
            headline: 'Trouvez un expert près\u00a0de\u00a0vous',
            tagline:
                'Voyez qui est disponible, comparez et discutez. Accord et paiement se font hors de l’appli.',
            email: 'E-mail',
            password: 'Mot de passe',
            passwordHint: '8 caractères au minimum',
            signIn: 'Se connecter',
            register: 'Créer un compte',
            toRegister: 'Inscription',
            toSignIn: 'Connexion',
        },
        errors: {
            EMAIL_TAKEN: 'Cet e-mail a déjà un compte. Connectez-vous.',
            WRONG_CREDENTIALS: 'L’e-mail ou le mot de passe est incorrect.',
            ACCOUNT_SUSPENDED: 'Ce compte est suspendu.',
        },
    },
    sw: {
        welcome: {
            headline: 'Pata mtaalamu karibu\u00a0nawe',
            tagline:
                'Ona nani yupo sasa, linganisha na uzungumze. Makubaliano na malipo ni nje ya programu.',
            email: 'Barua pepe',
            password: 'Nenosiri',
            passwordHint: 'Angalau herufi 8',
            signIn: 'Ingia',
            register: 'Fungua akaunti',
            toRegister: 'Jisajili',
            toSignIn: 'Ingia',
        },
        errors: {
            EMAIL_TAKEN: 'Barua pepe hiyo tayari ina akaunti. Ingia badala yake.',
            WRONG_CREDENTIALS: 'Barua pepe au nenosiri si sahihi.',
            ACCOUNT_SUSPENDED: 'Akaunti hii imesimamishwa.',
        },
    },
};
