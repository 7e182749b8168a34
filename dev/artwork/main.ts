import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { drawAdaptiveIcon, drawAppIcon, drawNotificationIcon, drawSplashIcon } from './icons.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets');
const NOTIFICATION_ICON_SIZE = 96;

function rasterizeSvg(svg: string): Sharp {
  return sharp(Buffer.from(svg));
}

async function writeAsset(fileName: string, image: Sharp): Promise<void> {
  const { size } = await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`${fileName}: ${Math.round(size / 1024)} KiB`);
}

// The App Store rejects an icon with an alpha channel.
await writeAsset('icon.png', rasterizeSvg(drawAppIcon()).removeAlpha());
await writeAsset('adaptive-icon.png', rasterizeSvg(drawAdaptiveIcon()));
await writeAsset('splash-icon.png', rasterizeSvg(drawSplashIcon()));
await writeAsset('notification-icon.png', rasterizeSvg(drawNotificationIcon()).resize(NOTIFICATION_ICON_SIZE));
