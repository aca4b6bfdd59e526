const category = (key, icon, en, fr, sw) => ({ key, icon, labels: { en, fr, sw } });

/** Icons are Ionicons names. French and Swahili labels are model-translated. */
export const BUILT_IN_CATEGORIES = [
    category('trades', 'hammer', 'Trades', 'Artisanat', 'Ufundi'),
    category('technology', 'hardware-chip', 'Technology', 'Technologie', 'Teknolojia'),
    category('business', 'briefcase', 'Business', 'Affaires', 'Biashara'),
    category('real_estate', 'home', 'Real Estate', 'Immobilier', 'Nyumba na ardhi'),
    category('education', 'school', 'Education', 'Éducation', 'Elimu'),
    category('legal', 'document-text', 'Legal', 'Droit', 'Sheria'),
    category('finance', 'cash', 'Finance', 'Finance', 'Fedha'),
    category('marketing', 'megaphone', 'Marketing', 'Marketing', 'Masoko'),
    category('design', 'color-palette', 'Design', 'Design', 'Usanifu'),
    category('engineering', 'cog', 'Engineering', 'Ingénierie', 'Uhandisi'),
    category('consulting', 'bulb', 'Consulting', 'Conseil', 'Ushauri'),
    category('creative', 'camera', 'Creative', 'Création', 'Ubunifu'),
    category('construction', 'construct', 'Construction', 'Construction', 'Ujenzi'),
    category('wellness', 'leaf', 'Wellness', 'Bien-être', 'Afya na ustawi'),
];

export const DEFAULT_CATEGORY_ICON = 'pricetag';
