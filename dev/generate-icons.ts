import { writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

import { brandMark } from "../client/constants/brand";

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
