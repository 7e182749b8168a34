export { NearbyScreen as default } from '../../features/posts/NearbyScreen.tsx';
