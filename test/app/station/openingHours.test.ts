import { i18n } from "@/lib/i18n";
import { formatOpeningHours } from "@/screens/station/formatOpeningHours";

test.each([
  [
    "en",
    "Mo-Fr 08:00-18:00; Su off",
    "Mon–\u2060Fri 08:00–\u206018:00\nSun closed",
  ],
  [
    "de",
    "Tu,Th 08:00-12:00; PH off",
    "Di, Do 08:00–\u206012:00\nFeiertage geschlossen",
  ],
  ["fr", "Dec 25 off", "déc. 25 fermé"],
  ["nl", 'Sa "Mo-Fr; open"', 'za "Mo-Fr; open"'],
])("in %s, %s reads %j", (language, hours, expected) => {
  const t = i18n.getFixedT(language, "station");

  expect(formatOpeningHours(hours, language, t)).toBe(expected);
});
