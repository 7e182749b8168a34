export { RouteMapScreen as default } from '../../../features/summary/RouteMapScreen.tsx';
