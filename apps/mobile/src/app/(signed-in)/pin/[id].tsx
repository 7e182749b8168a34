export { PinScreen as default } from '../../../features/posts/PinScreen.tsx';
