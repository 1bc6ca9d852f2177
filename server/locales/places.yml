_version: 2
places.near_city:
  en: "near %{city}"
  de: "bei %{city}"
  fr: "près de %{city}"
  it: "vicino a %{city}"
  es: "cerca de %{city}"
  nl: "bij %{city}"
# The country names are those of the Unicode CLDR.
places.countries.AD:
  en: Andorra
  de: Andorra
  fr: Andorre
  it: Andorra
  es: Andorra
  nl: Andorra
places.countries.AL:
  en: Albania
  de: Albanien
  fr: Albanie
  it: Albania
  es: Albania
  nl: Albanië
places.countries.AT:
  en: Austria
  de: Österreich
  fr: Autriche
  it: Austria
  es: Austria
  nl: Oostenrijk
places.countries.AX:
  en: Åland Islands
  de: Ålandinseln
  fr: Îles Åland
  it: Isole Åland
  es: Islas Aland
  nl: Åland
places.countries.BA:
  en: Bosnia & Herzegovina
  de: Bosnien und Herzegowina
  fr: Bosnie-Herzégovine
  it: Bosnia ed Erzegovina
  es: Bosnia y Herzegovina
  nl: Bosnië en Herzegovina
places.countries.BE:
  en: Belgium
  de: Belgien
  fr: Belgique
  it: Belgio
  es: Bélgica
  nl: België
places.countries.BG:
  en: Bulgaria
  de: Bulgarien
  fr: Bulgarie
  it: Bulgaria
  es: Bulgaria
  nl: Bulgarije
places.countries.BY:
  en: Belarus
  de: Belarus
  fr: Biélorussie
  it: Bielorussia
  es: Bielorrusia
  nl: Belarus
places.countries.CH:
  en: Switzerland
  de: Schweiz
  fr: Suisse
  it: Svizzera
  es: Suiza
  nl: Zwitserland
places.countries.CY:
  en: Cyprus
  de: Zypern
  fr: Chypre
  it: Cipro
  es: Chipre
  nl: Cyprus
places.countries.CZ:
  en: Czechia
  de: Tschechien
  fr: Tchéquie
  it: Cechia
  es: Chequia
  nl: Tsjechië
places.countries.DE:
  en: Germany
  de: Deutschland
  fr: Allemagne
  it: Germania
  es: Alemania
  nl: Duitsland
places.countries.DK:
  en: Denmark
  de: Dänemark
  fr: Danemark
  it: Danimarca
  es: Dinamarca
  nl: Denemarken
places.countries.EE:
  en: Estonia
  de: Estland
  fr: Estonie
  it: Estonia
  es: Estonia
  nl: Estland
places.countries.ES:
  en: Spain
  de: Spanien
  fr: Espagne
  it: Spagna
  es: España
  nl: Spanje
places.countries.FI:
  en: Finland
  de: Finnland
  fr: Finlande
  it: Finlandia
  es: Finlandia
  nl: Finland
places.countries.FO:
  en: Faroe Islands
  de: Färöer
  fr: Îles Féroé
  it: Isole Fær Øer
  es: Islas Feroe
  nl: Faeröer
places.countries.FR:
  en: France
  de: Frankreich
  fr: France
  it: Francia
  es: Francia
  nl: Frankrijk
places.countries.GB:
  en: United Kingdom
  de: Vereinigtes Königreich
  fr: Royaume-Uni
  it: Regno Unito
  es: Reino Unido
  nl: Verenigd Koninkrijk
places.countries.GG:
  en: Guernsey
  de: Guernsey
  fr: Guernesey
  it: Guernsey
  es: Guernesey
  nl: Guernsey
places.countries.GI:
  en: Gibraltar
  de: Gibraltar
  fr: Gibraltar
  it: Gibilterra
  es: Gibraltar
  nl: Gibraltar
places.countries.GR:
  en: Greece
  de: Griechenland
  fr: Grèce
  it: Grecia
  es: Grecia
  nl: Griekenland
places.countries.HR:
  en: Croatia
  de: Kroatien
  fr: Croatie
  it: Croazia
  es: Croacia
  nl: Kroatië
places.countries.HU:
  en: Hungary
  de: Ungarn
  fr: Hongrie
  it: Ungheria
  es: Hungría
  nl: Hongarije
places.countries.IE:
  en: Ireland
  de: Irland
  fr: Irlande
  it: Irlanda
  es: Irlanda
  nl: Ierland
places.countries.IM:
  en: Isle of Man
  de: Isle of Man
  fr: Île de Man
  it: Isola di Man
  es: Isla de Man
  nl: Isle of Man
places.countries.IS:
  en: Iceland
  de: Island
  fr: Islande
  it: Islanda
  es: Islandia
  nl: IJsland
places.countries.IT:
  en: Italy
  de: Italien
  fr: Italie
  it: Italia
  es: Italia
  nl: Italië
places.countries.JE:
  en: Jersey
  de: Jersey
  fr: Jersey
  it: Jersey
  es: Jersey
  nl: Jersey
places.countries.LI:
  en: Liechtenstein
  de: Liechtenstein
  fr: Liechtenstein
  it: Liechtenstein
  es: Liechtenstein
  nl: Liechtenstein
places.countries.LT:
  en: Lithuania
  de: Litauen
  fr: Lituanie
  it: Lituania
  es: Lituania
  nl: Litouwen
places.countries.LU:
  en: Luxembourg
  de: Luxemburg
  fr: Luxembourg
  it: Lussemburgo
  es: Luxemburgo
  nl: Luxemburg
places.countries.LV:
  en: Latvia
  de: Lettland
  fr: Lettonie
  it: Lettonia
  es: Letonia
  nl: Letland
places.countries.MC:
  en: Monaco
  de: Monaco
  fr: Monaco
  it: Monaco
  es: Mónaco
  nl: Monaco
places.countries.MD:
  en: Moldova
  de: Republik Moldau
  fr: Moldavie
  it: Moldavia
  es: Moldavia
  nl: Moldavië
places.countries.ME:
  en: Montenegro
  de: Montenegro
  fr: Monténégro
  it: Montenegro
  es: Montenegro
  nl: Montenegro
places.countries.MK:
  en: North Macedonia
  de: Nordmazedonien
  fr: Macédoine du Nord
  it: Macedonia del Nord
  es: Macedonia del Norte
  nl: Noord-Macedonië
places.countries.MT:
  en: Malta
  de: Malta
  fr: Malte
  it: Malta
  es: Malta
  nl: Malta
places.countries.NL:
  en: Netherlands
  de: Niederlande
  fr: Pays-Bas
  it: Paesi Bassi
  es: Países Bajos
  nl: Nederland
places.countries.NO:
  en: Norway
  de: Norwegen
  fr: Norvège
  it: Norvegia
  es: Noruega
  nl: Noorwegen
places.countries.PL:
  en: Poland
  de: Polen
  fr: Pologne
  it: Polonia
  es: Polonia
  nl: Polen
places.countries.PT:
  en: Portugal
  de: Portugal
  fr: Portugal
  it: Portogallo
  es: Portugal
  nl: Portugal
places.countries.RO:
  en: Romania
  de: Rumänien
  fr: Roumanie
  it: Romania
  es: Rumanía
  nl: Roemenië
places.countries.RS:
  en: Serbia
  de: Serbien
  fr: Serbie
  it: Serbia
  es: Serbia
  nl: Servië
places.countries.RU:
  en: Russia
  de: Russland
  fr: Russie
  it: Russia
  es: Rusia
  nl: Rusland
places.countries.SE:
  en: Sweden
  de: Schweden
  fr: Suède
  it: Svezia
  es: Suecia
  nl: Zweden
places.countries.SI:
  en: Slovenia
  de: Slowenien
  fr: Slovénie
  it: Slovenia
  es: Eslovenia
  nl: Slovenië
places.countries.SJ:
  en: Svalbard & Jan Mayen
  de: Spitzbergen und Jan Mayen
  fr: Svalbard et Jan Mayen
  it: Svalbard e Jan Mayen
  es: Svalbard y Jan Mayen
  nl: Spitsbergen en Jan Mayen
places.countries.SK:
  en: Slovakia
  de: Slowakei
  fr: Slovaquie
  it: Slovacchia
  es: Eslovaquia
  nl: Slowakije
places.countries.SM:
  en: San Marino
  de: San Marino
  fr: Saint-Marin
  it: San Marino
  es: San Marino
  nl: San Marino
places.countries.TR:
  en: Türkiye
  de: Türkei
  fr: Turquie
  it: Turchia
  es: Turquía
  nl: Turkije
places.countries.UA:
  en: Ukraine
  de: Ukraine
  fr: Ukraine
  it: Ucraina
  es: Ucrania
  nl: Oekraïne
places.countries.VA:
  en: Vatican City
  de: Vatikanstadt
  fr: État de la Cité du Vatican
  it: Città del Vaticano
  es: Ciudad del Vaticano
  nl: Vaticaanstad
places.countries.XK:
  en: Kosovo
  de: Kosovo
  fr: Kosovo
  it: Kosovo
  es: Kosovo
  nl: Kosovo
