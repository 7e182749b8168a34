export { ZoneEditorScreen as default } from '../../features/privacy/ZoneEditorScreen.tsx';
