export { SharedTraceScreen as default } from '../../features/profile/SharedTraceScreen.tsx';
