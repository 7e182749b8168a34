import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { PreviewPage } from './panel/PreviewPage.tsx';
import { launchPhone } from './phone/launch-phone.tsx';

// The app gets a document of its own, so that window dimensions and modals are the phone's.
// PreviewPage loads it in an iframe, and browser tests load it directly.
const isPhoneDocument = window.parent !== window || window.phoneSetup !== undefined;

if (isPhoneDocument) launchPhone(window.phoneSetup ?? {}).catch(reportError);
else registerRootComponent(PreviewPage);
