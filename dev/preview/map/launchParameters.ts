/** Read once, because the address has no query while a launch link is being opened. */
export const launchParameters = new URLSearchParams(location.search);
