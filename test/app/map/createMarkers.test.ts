import { createStationMarker } from "@/components/map/createMarkers";
import { getFormatter } from "@/hooks/useFormatter";
import { i18n } from "@/lib/i18n";

const PIN = {
  id: "pin",
  name: "Limburg Süd",
  status: "occupied",
  maxPowerKw: 300,
};

test("a pin's label follows a change of language", async () => {
  createStationMarker(PIN, getFormatter("en", "GB"));

  await i18n.changeLanguage("de");
  const marker = createStationMarker(PIN, getFormatter("de", "GB"));

  expect(marker.accessibilityLabel).toContain("Belegt");
});
