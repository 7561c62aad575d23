// Renders the launcher, notification, splash and web icons from scripts/icons/.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Padak/Images.xcassets';
const SPLASH_LOGO_SIZE_DP = 104;
const SQUARE_TILE = '<rect width="100" height="100" fill="#FFFFFF"/>';
const ROUNDED_TILE = '<rect width="100" height="100" rx="24" fill="#FFFFFF"/>';

/** Centres `svg` on a square canvas, at `sizePercent` of its width. */
function composeIcon(
  svg: string,
  sizePercent: number,
  background = '',
): string {
  const offset = (100 - sizePercent) / 2;
  const bounds = `x="${offset}" y="${offset}" width="${sizePercent}" height="${sizePercent}"`;
  const artwork = svg.replace('<svg ', `<svg ${bounds} `);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${background}\n${artwork}</svg>\n`;
}

async function writePng(
  filePath: string,
  svg: string,
  sizePixels: number,
  { isOpaque = false } = {},
): Promise<void> {
  const image = sharp(Buffer.from(svg)).resize(sizePixels);
  mkdirSync(path.dirname(filePath), { recursive: true });
  await (isOpaque ? image.removeAlpha() : image).toFile(filePath);
}

const medal = readFileSync('scripts/icons/medal.svg', 'utf8');
const monochromeMedal = readFileSync(
  'scripts/icons/medal-monochrome.svg',
  'utf8',
);
const roundedIcon = composeIcon(medal, 68, ROUNDED_TILE);
const squareIcon = composeIcon(medal, 72, SQUARE_TILE);

// An adaptive icon's safe zone is a 66 dp circle on a 108 dp canvas.
const androidImages = [
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    svg: composeIcon(medal, 48),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    svg: composeIcon(monochromeMedal, 44),
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    svg: composeIcon(monochromeMedal, 96),
  },
  {
    type: 'drawable',
    name: 'bootsplash_logo',
    sizeDp: 288,
    svg: composeIcon(roundedIcon, (SPLASH_LOGO_SIZE_DP / 288) * 100),
  },
];

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const { type, name, sizeDp, svg } of androidImages) {
    await writePng(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      svg,
      sizeDp * scale,
    );
  }
}

// App Store Connect rejects an icon that has an alpha channel.
await writePng(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, squareIcon, 1024, {
  isOpaque: true,
});
for (const scale of [2, 3]) {
  await writePng(
    `${IOS_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`,
    roundedIcon,
    SPLASH_LOGO_SIZE_DP * scale,
  );
}

writeFileSync('web/public/favicon.svg', roundedIcon);
// Browsers request this path for documents that link no icon, and accept PNG content.
await writePng('web/public/favicon.ico', roundedIcon, 48);
await writePng('web/public/icons/apple-touch-icon.png', squareIcon, 180);
await writePng('web/public/icons/icon-192.png', roundedIcon, 192);
await writePng('web/public/icons/icon-512.png', roundedIcon, 512);
await writePng(
  'web/public/icons/icon-maskable-512.png',
  composeIcon(medal, 60, SQUARE_TILE),
  512,
);
await writePng('web/public/icons/badge-96.png', monochromeMedal, 96);
