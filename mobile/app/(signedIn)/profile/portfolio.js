export { PortfolioScreen as default } from '../../../components/me/PortfolioScreen';
