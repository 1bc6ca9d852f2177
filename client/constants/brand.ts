/** The Ω mark on a 100 by 100 canvas. The app and the generated icons both draw it from here. */
export const brandMark = {
  path: "M24 76H40V68.5A25 25 0 1 1 60 68.5V76H76",
  strokeWidth: 8,
  strokeColor: "#04140C",
  gradient: ["#00E88A", "#2FD8F5"],
  cornerRadius: 28,
} as const;
