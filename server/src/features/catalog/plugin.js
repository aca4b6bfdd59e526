import * as z from 'zod';

const catalogAnswer = z.looseObject({
    categories: z.array(
        z.object({ key: z.string(), icon: z.string(), labels: z.record(z.string(), z.string()) }),
    ),
    rates: z.object({ date: z.iso.date(), perUsd: z.record(z.string(), z.number()) }),
});

export default function catalogPlugin(api, { catalog, config }) {
    api.get(
        '/catalog',
        { config: { access: 'public' }, schema: { response: { 200: catalogAnswer } } },
        () => ({
            categories: catalog.categories,
            rates: catalog.rates,
            mapStyleUrl: config.MAP_STYLE_URL ?? null,
            ...catalog.announcements,
        }),
    );
}
