export { LoopsScreen as default } from '../../features/loops/LoopsScreen.tsx';
