_version: 2
alerts.decimal_separator:
  en: "."
  de: ","
  fr: ","
  it: ","
  es: ","
  nl: ","
alerts.nearby_title:
  en: "Free charger %{distance} km away"
  de: "Freier Ladepunkt in %{distance} km"
  fr: "Borne libre à %{distance} km"
  it: "Colonnina libera a %{distance} km"
  es: "Cargador libre a %{distance} km"
  nl: "Vrij laadpunt op %{distance} km"
alerts.watch_title:
  en: A charger is free now
  de: Ein Ladepunkt ist jetzt frei
  fr: Une borne vient de se libérer
  it: Si è liberata una colonnina
  es: Ya hay un cargador libre
  nl: Er is nu een laadpunt vrij
