import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { buildCityScene } from './city-scene.ts';
import { drawAdaptiveIcon, drawAppIcon, drawNotificationIcon, drawSplashIcon } from './icons.ts';
import {
  drawLocationIllustration,
  drawMotionIllustration,
  drawNotificationsIllustration,
  drawSignInIllustration,
  drawZonesIllustration,
} from './illustrations.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets');
const NOTIFICATION_ICON_SIZE = 96;
// Default chroma subsampling dulls thin orange lines.
const WEBP_OPTIONS = { quality: 88, smartSubsample: true };

function renderSvg(svg: string): Sharp {
  return sharp(Buffer.from(svg));
}

async function writeAsset(fileName: string, image: Sharp): Promise<void> {
  const { size } = await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`${fileName}: ${Math.round(size / 1024)} KiB`);
}

// The App Store rejects an icon with an alpha channel.
await writeAsset('icon.png', renderSvg(drawAppIcon()).removeAlpha());
await writeAsset('adaptive-icon.png', renderSvg(drawAdaptiveIcon()));
await writeAsset('splash-icon.png', renderSvg(drawSplashIcon()));
await writeAsset('notification-icon.png', renderSvg(drawNotificationIcon()).resize(NOTIFICATION_ICON_SIZE));

const scene = buildCityScene();
await writeAsset('sign-in.webp', renderSvg(drawSignInIllustration(scene)).webp(WEBP_OPTIONS));
await writeAsset('onboarding-location.webp', renderSvg(drawLocationIllustration(scene)).webp(WEBP_OPTIONS));
await writeAsset('onboarding-motion.webp', renderSvg(drawMotionIllustration(scene)).webp(WEBP_OPTIONS));
await writeAsset('onboarding-notifications.webp', renderSvg(drawNotificationsIllustration(scene)).webp(WEBP_OPTIONS));
await writeAsset('onboarding-zones.webp', renderSvg(drawZonesIllustration(scene)).webp(WEBP_OPTIONS));
