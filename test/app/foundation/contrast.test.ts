import { heroGradient, palettes } from "@/constants/theme";

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = [
  "text",
  "textMuted",
  "accent",
  "info",
  "warning",
  "danger",
];
const SURFACES = ["background", "surface", "surfaceRaised"];

// The formulas are those of WCAG 2.
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(foregrounds, backgrounds) {
  const ratios = foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => {
      const luminances = [getLuminance(foreground), getLuminance(background)];
      return (
        (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
      );
    }),
  );
  return Math.min(...ratios);
}

describe.each(Object.entries(palettes))("%s theme", (_, palette) => {
  const getColors = (names) => names.map((name) => palette[name]);

  test("text is legible on every surface", () => {
    expect(
      getLowestContrast(getColors(TEXT_COLORS), getColors(SURFACES)),
    ).toBeGreaterThan(MIN_CONTRAST);
  });

  test("a primary button's label is legible along its gradient", () => {
    expect(
      getLowestContrast([palette.onAccent], getColors(["accent", "info"])),
    ).toBeGreaterThan(MIN_CONTRAST);
  });

  test("hero text is legible along its gradient", () => {
    const heroColors = getColors(["onHero", "onHeroMuted", "onHeroAccent"]);

    expect(getLowestContrast(heroColors, heroGradient)).toBeGreaterThan(
      MIN_CONTRAST,
    );
  });
});
