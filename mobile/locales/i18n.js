// Each file holds one feature's words in all three languages. French and Swahili are model-translated.
import { FALLBACK_LANGUAGE, LANGUAGES } from '@expert-market/domain/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { declareLanguage } from '../services/pageLanguage';
import chat from './chat';
import common from './common';
import filters from './filters';
import listings from './listings';
import location from './location';
import map from './map';
import media from './media';
import notifications from './notifications';
import profiles from './profiles';
import samples from './samples';
import statuses from './statuses';
import trust from './trust';
import welcome from './welcome';

const FEATURES = [
    chat,
    common,
    filters,
    listings,
    location,
    map,
    media,
    notifications,
    profiles,
    samples,
    statuses,
    trust,
    welcome,
];

const i18n = createInstance();
i18n.on('languageChanged', declareLanguage);
i18n.use(initReactI18next).init({
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: {},
    // React escapes text itself.
    interpolation: { escapeValue: false },
});

for (const language of LANGUAGES) {
    for (const feature of FEATURES)
        i18n.addResourceBundle(language, 'translation', feature[language], true);
}

// French has a plural of its own for millions, which reads the same in all our texts.
const frenchPlurals = i18n.services.pluralResolver.getRule('fr');
const selectPlural = frenchPlurals.select.bind(frenchPlurals);
frenchPlurals.select = (count) => selectPlural(count).replace('many', 'other');

export default i18n;
