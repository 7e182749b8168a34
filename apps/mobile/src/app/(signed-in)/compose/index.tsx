export { ComposerScreen as default } from '../../../features/posts/composer/ComposerScreen.tsx';
