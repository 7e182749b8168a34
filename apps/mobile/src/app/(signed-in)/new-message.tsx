export { NewMessageScreen as default } from '../../features/messages/NewMessageScreen.tsx';
