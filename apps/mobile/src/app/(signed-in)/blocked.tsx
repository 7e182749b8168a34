export { BlockedUsersScreen as default } from '../../features/friends/BlockedUsersScreen.tsx';
