export interface MapPalette {
  land: string;
  water: string;
  park: string;
  border: string;
  street: string;
  primaryRoad: string;
  motorway: string;
  label: string;
}

export const MAP_PALETTES: Record<"dark" | "light", MapPalette> = {
  dark: {
    land: "#0B0C1E",
    water: "#06182B",
    park: "#0B1F1C",
    border: "#3A3F6E",
    street: "#1B1D3D",
    primaryRoad: "#282C55",
    motorway: "#393E6F",
    label: "#9AA3B8",
  },
  light: {
    land: "#EBF0EA",
    water: "#C3DFF0",
    park: "#D5E9D3",
    border: "#A9B4BD",
    street: "#FFFFFF",
    primaryRoad: "#D9DEE3",
    motorway: "#C3C9D6",
    label: "#56606B",
  },
};
