export { LocationScreen as default } from '../../../features/posts/composer/LocationScreen.tsx';
