import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SCREENSHOT_DIRECTORY } from './capture-screen.ts';

function renderFigure(fileName: string): string {
  const [screen, state, width] = fileName.split('.');
  return `<figure>
  <figcaption>${state} · ${width}</figcaption>
  <a href="${fileName}"><img src="${fileName}" width="${width}" alt="${screen}, ${state}" loading="lazy"></a>
</figure>`;
}

/** Writes an overview of every screenshot in the directory, grouped by screen. */
export default async function writeGallery(): Promise<void> {
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  const fileNames = (await readdir(SCREENSHOT_DIRECTORY)).filter((fileName) => fileName.endsWith('.png')).sort();
  const screens = [...Map.groupBy(fileNames, (fileName) => fileName.split('.')[0])];
  const links = screens.map(([screen]) => `<a href="#${screen}">${screen}</a>`);
  const sections = screens.map(
    ([screen, screenFileNames]) =>
      `<h2 id="${screen}">${screen}</h2><section>${screenFileNames.map(renderFigure).join('')}</section>`,
  );

  const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Streetglow screens</title>
<style>
  body { margin: 32px; background: #2a2d38; color: #f5f6fa; font: 15px system-ui, sans-serif; }
  nav, section { display: flex; flex-wrap: wrap; gap: 16px 24px; }
  a { color: #ffa63d; }
  h2 { margin-top: 48px; }
  figure { margin: 0; }
  img { margin-top: 8px; border-radius: 16px; }
</style>
<h1>Streetglow screens (${fileNames.length})</h1>
<nav>${links.join('')}</nav>
${sections.join('\n')}
<p>Map data © OpenStreetMap contributors.</p>
</html>
`;
  await writeFile(path.join(SCREENSHOT_DIRECTORY, 'index.html'), html);
}
