import { useImperativeHandle } from "react";
import { Pressable, View } from "react-native";

export const DEVICE_POSITION = { lat: 50.39, lon: 8.09 };

/** Creates a permission in `state` whose prompt, if `state` allows one, is answered with `answer`. */
export function createFakePermission(state = "granted", answer = "granted") {
  return {
    getState: jest.fn(async () => state),
    request: jest.fn(async () => {
      if (state === "undetermined") state = answer;
      return state;
    }),
  };
}

/** Renders each marker as a button. Fire `viewportChange` on the view with test ID `map`. */
function createFakeMapView() {
  const handle = { showBounds: jest.fn(), moveCamera: jest.fn() };

  function FakeMapView({ ref, markers, onMarkerPress, ...props }) {
    useImperativeHandle(ref, () => handle);
    return (
      <View testID="map" {...props}>
        {markers.map((marker) => (
          <Pressable
            key={marker.id}
            role="button"
            testID={`marker-${marker.id}`}
            aria-label={marker.accessibilityLabel}
            onPress={() => onMarkerPress?.(marker.id)}
          />
        ))}
      </View>
    );
  }

  return Object.assign(FakeMapView, { handle });
}

export function createFakeMapServices() {
  return {
    MapView: createFakeMapView(),
    location: {
      permission: createFakePermission(),
      backgroundPermission: createFakePermission(),
      watchPosition: jest.fn(async (onPosition) => {
        onPosition(DEVICE_POSITION);
        return jest.fn();
      }),
      setBackgroundUpdatesEnabled: jest.fn(async () => undefined),
    },
    notifications: {
      permission: createFakePermission("undetermined"),
      configureChannel: jest.fn(async () => undefined),
      getPushToken: jest.fn(async () => ({ platform: "ios", token: "a1b2" })),
      unregister: jest.fn(async () => undefined),
      addPushTokenListener: jest.fn(() => jest.fn()),
      addTapListener: jest.fn(() => jest.fn()),
    },
    camera: {
      permission: createFakePermission(),
      QrScanner: (props) => <View testID="qr-scanner" {...props} />,
      takePhoto: jest.fn(async () => null),
      pickPhoto: jest.fn(async () => null),
    },
  };
}
