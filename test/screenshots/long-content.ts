export const LONG_STATION_NAME =
  "Aire de Service de Saint-Rambert-d'Albon Ouest, parking poids lourds";
