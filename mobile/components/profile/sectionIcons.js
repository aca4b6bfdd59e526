export const SECTION_ICONS = {
    services: 'construct',
    portfolio: 'images',
    credentials: 'ribbon',
    reviews: 'star',
};
