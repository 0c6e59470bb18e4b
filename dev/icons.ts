// Draws both apps' icons and splash images: `npm run icons -w dev`.
import { palettes } from "@desktally/ui/tokens";
import { chromium } from "@playwright/test";
import { launchOptions } from "./chromium";

const { light, dark } = palettes;

/** Four desks, three of them ticked off. */
function mark(desk: string, tick: string, open: string, scale: number) {
  const ticked = (x: number, y: number) =>
    `<g transform="translate(${x} ${y})"><rect width="46" height="46" rx="12" fill="${desk}"/>
     <path d="M13 24l7 7 13-15" stroke="${tick}" stroke-width="5.5"/></g>`;
  return `<g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${ticked(-50, -50)}${ticked(4, -50)}${ticked(-50, 4)}
    <rect x="5.5" y="5.5" width="43" height="43" rx="11" stroke="${open}" stroke-width="3" pathLength="24" stroke-dasharray="1"/></g>`;
}

const ground = (colour: string) =>
  `<rect x="-50" y="-50" width="100" height="100" fill="${colour}"/>`;
const teacher = (scale: number) => mark(light.success, light.surface, light.primary, scale);
const helper = (scale: number) => mark(light.surface, light.primary, light.surface, scale);

const IMAGES = {
  "assets/icon.png": ground(light.background) + teacher(0.64),
  "assets/adaptive-icon.png": teacher(0.44),
  "assets/splash-light.png": teacher(0.66),
  "assets/splash-dark.png": mark(dark.success, dark.background, dark.primary, 0.66),
  "helper/assets/icon.png": ground(light.primary) + helper(0.64),
  "helper/assets/adaptive-icon.png": helper(0.44),
  "helper/assets/splash-light.png": mark(light.primary, light.surface, light.primary, 0.66),
  "helper/assets/splash-dark.png": mark(dark.primary, dark.background, dark.primary, 0.66),
};

async function draw() {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [file, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="-50 -50 100 100">${shapes}</svg>`,
    );
    await page.screenshot({ path: `../${file}`, omitBackground: !file.endsWith("/icon.png") });
  }
  await browser.close();
}

void draw();
