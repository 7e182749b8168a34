import sharp from 'sharp';

type Palette = { sky: [string, string, string]; sun: string; water: string; distant: string; silhouette: string };

const PALETTES = {
  sunrise: {
    sky: ['#3B2F6B', '#E8617A', '#FFC46B'],
    sun: '#FFF1C9',
    water: '#3B2F6B',
    distant: '#8F4670',
    silhouette: '#17142A',
  },
  noon: {
    sky: ['#1F5C99', '#62B3DF', '#E4F3E8'],
    sun: '#FFFBE8',
    water: '#1F639E',
    distant: '#5C9CB8',
    silhouette: '#12263A',
  },
  sunset: {
    sky: ['#7A2E3B', '#F0703A', '#FFD98A'],
    sun: '#FFF6DC',
    water: '#6B2F3C',
    distant: '#C25A3C',
    silhouette: '#24121B',
  },
  mist: {
    sky: ['#2F6F6A', '#8CC7A8', '#F6EFC2'],
    sun: '#FFFDF0',
    water: '#35786F',
    distant: '#5E9F86',
    silhouette: '#102A28',
  },
  night: {
    sky: ['#0B1030', '#26306B', '#7A5C9E'],
    sun: '#E9EEFF',
    water: '#182052',
    distant: '#37356E',
    silhouette: '#080A1C',
  },
} satisfies Record<string, Palette>;

const WIDTH = 1600;
const HEIGHT = 1200;
const HORIZON_Y = 720;

/** Each scene is drawn over the sky, the sun at `sunX` and the water. */
const SCENES = {
  skyline: { sunX: 1010, drawLand: drawSkyline },
  lighthouse: { sunX: 570, drawLand: drawLighthouse },
  park: { sunX: 820, drawLand: drawPark },
  harbor: { sunX: 980, drawLand: drawHarbor },
};

export type DemoPhoto = { scene: keyof typeof SCENES; palette: keyof typeof PALETTES };

function drawSkyline({ distant, silhouette, sky }: Palette): string {
  const distantBuildings = [190, 280, 230, 330, 260, 200, 150, 110, 70].map(
    (height, index) => `<rect x="${index * 92 + 40}" y="${HORIZON_Y - height}" width="76" height="${height}"/>`,
  );
  const buildings = [120, 210, 160, 290, 240, 160, 200, 105, 70, 40].map((height, index) => {
    const windows = Array.from({ length: Math.floor(height / 40) }, (_, floorIndex) => {
      const x = index * 88 + 12 + ((index * 2 + floorIndex ** 2) % 3) * 22;
      return `<rect x="${x}" y="${HORIZON_Y - height + 18 + floorIndex * 36}" width="10" height="13" fill="${sky[2]}" opacity=".7"/>`;
    });
    return `<rect x="${index * 88}" y="${HORIZON_Y - height}" width="80" height="${height + 2}"/>${windows.join('')}`;
  });
  return `<g fill="${distant}">${distantBuildings.join('')}</g>
    <g fill="${silhouette}">${buildings.join('')}<path d="M0 720H880C420 790 380 960 760 1200H0Z"/></g>
    <path d="M740 730C300 800 250 980 590 1200" fill="none" stroke="${sky[2]}" stroke-width="5" stroke-dasharray="26 30" opacity=".5"/>`;
}

function drawLighthouse({ distant, silhouette, sun }: Palette): string {
  return `<path d="M1000 352L0 230V450Z" fill="${sun}" opacity=".16"/>
    <path d="M1100 720Q1330 630 1600 660V720Z" fill="${distant}"/>
    <rect x="974" y="322" width="52" height="60" fill="${sun}"/>
    <g fill="${silhouette}">
      <path d="M958 326L1000 274L1042 326ZM946 378H1054V398H1038L1066 790H934L962 398H946Z"/>
      <path d="M1050 790V716L1130 676L1210 716V800Z"/>
      <path d="M480 1200L640 1040L730 1010L790 880L900 772L1230 770L1400 850L1600 870V1200Z"/>
    </g>
    <path d="M992 470h16v28h-16zM992 590h16v28h-16zM1122 722h24v24h-24z" fill="${sun}" opacity=".8"/>`;
}

function drawPalm(x: number, y: number, scale: number): string {
  const fronds = [-62, -30, 2, 36]
    .map((angle) => `<path d="M0 0Q110-70 220 30Q110-14 0 0Z" transform="rotate(${angle})"/>`)
    .join('');
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-8 0Q-36 330-16 700H20Q-8 330 8 0Z"/>${fronds}<g transform="scale(-1 1)">${fronds}</g></g>`;
}

function drawPark({ distant, silhouette }: Palette): string {
  const treetops = [130, 170, 120, 140, 90, 50, 24, 20, 60, 110, 150, 120, 170, 140].map(
    (height, index) => `<path d="M${index * 124 - 96} ${HORIZON_Y}a96 ${height} 0 0 1 192 0Z"/>`,
  );
  return `<g fill="${distant}">${treetops.join('')}</g>
    <g fill="${silhouette}"><path d="M0 860Q380 880 620 1010T1120 980T1600 880V1200H0Z"/>
    ${drawPalm(430, 350, 0.95)}${drawPalm(210, 470, 0.7)}${drawPalm(1230, 420, 0.85)}</g>`;
}

function drawHarbor({ distant, silhouette, sun }: Palette): string {
  const drawSailboat = (
    x: number,
    y: number,
    scale: number,
  ): string => `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-150 0H170L120 50H-118ZM-4 0V-430H4V0ZM-14-400Q-50-200-150-22H-14Z" fill="${silhouette}"/>
    <path d="M14-380Q130-220 150-22H14Z" fill="${sun}"/>
    <path d="M-110 72H110M-70 98H60" stroke="${silhouette}" stroke-width="10" stroke-linecap="round" opacity=".5"/></g>`;
  return `<path d="M0 720V630Q200 590 380 670T700 720ZM1240 720Q1420 660 1600 670V720Z" fill="${distant}"/>
    ${drawSailboat(1270, 770, 0.42)}${drawSailboat(300, 780, 0.34)}${drawSailboat(630, 860, 1.1)}`;
}

function drawSkyAndWater({ sky, sun, water }: Palette, sunX: number): string {
  const reflections = [120, 88, 56, 28].map(
    (halfWidth, index) => `M${sunX - halfWidth} ${HORIZON_Y + 38 + index * 42}h${2 * halfWidth}`,
  );
  return `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky[0]}"/><stop offset=".62" stop-color="${sky[1]}"/><stop offset="1" stop-color="${sky[2]}"/>
    </linearGradient>
    <radialGradient id="halo"><stop stop-color="${sun}" stop-opacity=".55"/><stop offset="1" stop-color="${sun}" stop-opacity="0"/></radialGradient>
    <rect width="${WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>
    <path d="M180 230h300M300 275h260M1120 170h280M1240 330h240" stroke="${sun}" stroke-width="20" stroke-linecap="round" opacity=".1"/>
    <circle cx="${sunX}" cy="640" r="360" fill="url(#halo)"/><circle cx="${sunX}" cy="640" r="105" fill="${sun}"/>
    <rect y="${HORIZON_Y}" width="${WIDTH}" height="${HEIGHT - HORIZON_Y}" fill="${water}"/>
    <path d="${reflections.join('')}" stroke="${sky[2]}" stroke-width="10" stroke-linecap="round"/>`;
}

/** Draws a landscape and returns it as a JPEG. */
export function renderDemoPhoto({ scene, palette }: DemoPhoto): Promise<Buffer> {
  const { sunX, drawLand } = SCENES[scene];
  const content = drawSkyAndWater(PALETTES[palette], sunX) + drawLand(PALETTES[palette]);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
