// Renders app/assets/icon.svg into the icons and launch images of both native projects.
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { getChromiumLaunchOptions } from './browser/getChromiumLaunchOptions';

interface IconImage {
  /** Relative to APP_DIRECTORY. */
  outputPath: string;
  pixelSize: number;
  /** The width of the SVG's viewBox, as a fraction of the image's width. */
  scale: number;
  css: string;
}

const APP_DIRECTORY = path.resolve(__dirname, '../app');
const IOS_ASSETS = 'ios/HockeyStats/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_IMAGE_POINTS = 192;
/** Keeps the artwork inside the 66 dp circle that every mask of a 108 dp layer leaves visible. */
const ADAPTIVE_SCALE = 64 / 108;

const FOREGROUND_CSS = '#background { display: none }';
const BACKGROUND_CSS = '#foreground { display: none }';
const MONOCHROME_CSS = `${FOREGROUND_CSS} svg { filter: brightness(0) }`;
const CIRCLE_CSS = 'body { clip-path: circle(46%) }';

const ANDROID_IMAGES = [
  { name: 'ic_launcher', dpSize: 48, scale: 0.84, css: CIRCLE_CSS },
  { name: 'ic_launcher_background', dpSize: 108, scale: ADAPTIVE_SCALE, css: BACKGROUND_CSS },
  { name: 'ic_launcher_foreground', dpSize: 108, scale: ADAPTIVE_SCALE, css: FOREGROUND_CSS },
  { name: 'ic_launcher_monochrome', dpSize: 108, scale: ADAPTIVE_SCALE, css: MONOCHROME_CSS },
  // Android 12 shows the central 192 dp circle of a 288 dp splash icon.
  { name: 'launch_logo', dpSize: 288, scale: LAUNCH_IMAGE_POINTS / 288, css: FOREGROUND_CSS },
];

const IMAGES: IconImage[] = [
  {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    pixelSize: 1024,
    scale: 1,
    css: '',
  },
  ...[2, 3].map((density) => ({
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${density}x.png`,
    pixelSize: LAUNCH_IMAGE_POINTS * density,
    scale: 1,
    css: FOREGROUND_CSS,
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([qualifier, density]) =>
    ANDROID_IMAGES.map(({ name, dpSize, scale, css }) => ({
      outputPath: `android/app/src/main/res/mipmap-${qualifier}/${name}.png`,
      pixelSize: dpSize * density,
      scale,
      css,
    })),
  ),
];

async function renderImage(page: Page, svg: string, image: IconImage): Promise<void> {
  const outputPath = path.join(APP_DIRECTORY, image.outputPath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await page.setViewportSize({ width: image.pixelSize, height: image.pixelSize });
  await page.setContent(`<!doctype html><style>
    body { margin: 0; overflow: hidden }
    svg { display: block; overflow: visible; scale: ${image.scale} }
    ${image.css}
  </style>${svg}`);
  // Chromium writes an opaque image without an alpha channel, as the App Store requires.
  await page.screenshot({ path: outputPath, omitBackground: true });
}

async function renderIcons(): Promise<void> {
  const svg = readFileSync(path.join(APP_DIRECTORY, 'assets/icon.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) await renderImage(page, svg, image);
  } finally {
    await browser.close();
  }
  console.log(`Rendered ${IMAGES.length} images`);
}

void renderIcons();
