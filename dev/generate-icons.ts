import { writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

import { brandMark } from "../client/constants/brand";

/** On a 100 by 100 canvas. */
const CAR_ICON_PATHS = {
  "status-available": "M54 10 14 58H50L46 90 86 42H50Z",
  "status-occupied": "M50 10a40 40 0 1 0 .01 0M50 27V50L66 58",
  "status-out-of-service": "M24 24 76 76M76 24 24 76",
  "status-closed": "M18 46H82V88H18ZM32 46V30a18 18 0 0 1 36 0V46",
  "status-unknown":
    "M50 10a40 40 0 1 0 .01 0M38 38a12 12 0 1 1 18 11L50 54M50 70v.1",
  notice: "M50 10a40 40 0 1 0 .01 0M50 48V68M50 32v.1",
  warning: "M50 12 92 86H8ZM50 42V58M50 72v.1",
  retry: "M86 14V38H62M86 38 74 25A35 35 0 1 0 82 64",
};

function drawBackground(cornerRadius: number): string {
  const [startColor, endColor] = brandMark.gradient;
  return `<linearGradient id="brand" x2="1" y2="1"><stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/></linearGradient><rect width="100" height="100" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

function drawMark(
  scale: number,
  color: string = brandMark.strokeColor,
): string {
  return `<path d="${brandMark.path}" transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke="${color}" stroke-width="${brandMark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function writeImage(name: string, width: number, shapes: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes}</svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: "width", value: width },
  }).render();
  writeFileSync(`assets/${name}.png`, image.asPng());
}

writeImage("icon", 1024, drawBackground(0) + drawMark(1));
writeImage("splash", 512, drawBackground(brandMark.cornerRadius) + drawMark(1));
// Android masks an adaptive icon to the central two thirds of its layers.
writeImage("adaptive-icon-foreground", 1024, drawMark(0.62));
writeImage("adaptive-icon-background", 1024, drawBackground(0));
// Android uses only the alpha channel of a notification icon.
writeImage("notification-icon", 96, drawMark(1.35, "#FFFFFF"));
// The car's screen tints these.
for (const [name, path] of Object.entries(CAR_ICON_PATHS))
  writeImage(
    `car-${name}`,
    96,
    `<path d="${path}" fill="none" stroke="#FFFFFF" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>`,
  );
