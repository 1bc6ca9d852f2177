export const LINK_PREFIX = "ohmward://";
