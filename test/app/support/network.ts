import { act } from "@testing-library/react-native";

type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

export const netInfo = {
  configure() {},
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

/** Works before and after the app is rendered. */
export function setOnline(isOnline: boolean) {
  isConnected = isOnline;
  act(() => listeners.forEach((listener) => listener({ isConnected })));
}

export function resetNetwork() {
  isConnected = true;
}
