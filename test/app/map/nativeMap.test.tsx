import {
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { createRef } from "react";

import { NativeMapView } from "@/platform/map/NativeMapView";

import { mockApi } from "../support/api";
import { renderApp } from "../support/renderApp";
import { createPin, emitStationChanges, mockMapStations } from "./fixtures";

const mockMap = {
  setRegion: jest.fn(),
  fitToCoordinates: jest.fn(),
  animateCamera: jest.fn(),
};
const mockOnMarkerRender = jest.fn();
const mockOnMarkerRedraw = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return <View {...props} />;
  }

  function Marker({ ref, ...props }) {
    mockOnMarkerRender(props.identifier);
    useImperativeHandle(ref, () => ({
      redraw: () => mockOnMarkerRedraw(props.identifier),
    }));
    return <View testID="native-marker" {...props} />;
  }

  return {
    __esModule: true,
    default: MapView,
    Marker,
    Polyline: (props) => <View testID="polyline" {...props} />,
  };
});

const LARGE_TREE_TIMEOUT_MS = 120_000;
const BOUNDS = { west: 8, south: 50, east: 10, north: 51 };
const REGION = {
  latitude: 50.5,
  longitude: 9,
  latitudeDelta: 1,
  longitudeDelta: 2,
};
const PADDING = { top: 100, right: 0, bottom: 200, left: 0 };

function renderMap(props = {}) {
  const ref = createRef();
  render(
    <NativeMapView
      ref={ref}
      initialBounds={{ west: 0, south: 0, east: 1, north: 1 }}
      padding={PADDING}
      markers={[]}
      {...props}
    />,
  );
  return { ref, map: screen.getByTestId("native-map") };
}

beforeEach(() => jest.clearAllMocks());

test("applies bounds that were requested before the map was ready", () => {
  const { ref, map } = renderMap();
  ref.current.showBounds(BOUNDS);

  fireEvent(map, "mapReady");

  expect(mockMap.setRegion).toHaveBeenCalledWith(REGION);
});

test("animates to bounds once the map is ready", () => {
  const { ref, map } = renderMap();
  fireEvent(map, "mapReady");

  ref.current.showBounds(BOUNDS);

  expect(mockMap.fitToCoordinates).toHaveBeenCalledWith([
    { latitude: 50, longitude: 8 },
    { latitude: 51, longitude: 10 },
  ]);
});

test("gives a camera both the zoom for Google Maps and the altitude for Apple Maps", () => {
  const { ref } = renderMap();

  ref.current.moveCamera({
    center: { lat: 50, lon: 8 },
    heading: 90,
    zoom: 16,
  });

  expect(mockMap.animateCamera).toHaveBeenCalledWith({
    center: { latitude: 50, longitude: 8 },
    heading: 90,
    zoom: 16,
    altitude: expect.closeTo(1984, 0),
  });
});

test("reports the region as bounds", () => {
  const onViewportChange = jest.fn();
  const { map } = renderMap({ onViewportChange });

  fireEvent(map, "regionChangeComplete", REGION);

  expect(onViewportChange).toHaveBeenCalledWith(BOUNDS);
});

test("does not report a marker press as a map press", () => {
  const onPress = jest.fn();
  const { map } = renderMap({ onPress });

  map.props.onPress({ nativeEvent: { action: "marker-press" } });

  expect(onPress).not.toHaveBeenCalled();
});

test("dashes a polyline on request", () => {
  renderMap({
    polylines: [
      { id: "access", coordinates: [{ lat: 50, lon: 8 }], isDashed: true },
    ],
  });

  expect(screen.getByTestId("polyline")).toHaveProp("lineDashPattern", [4, 8]);
});

test(
  "renders and redraws only the changed markers of 300 during 100 status events",
  async () => {
    const pins = Array.from({ length: 300 }, (_, index) =>
      createPin({ id: `station-${index}`, lat: 40 + index / 20 }),
    );
    const changedPins = pins
      .slice(100, 200)
      .map((pin) => ({ ...pin, status: "occupied" }));
    const changedIds = changedPins.map((pin) => pin.id);
    mockMapStations([]);
    mockApi("GET", "/stations", { stations: pins, clusters: [] });
    const { queryClient } = await renderApp({
      services: { MapView: NativeMapView },
    });
    await waitFor(() =>
      expect(mockOnMarkerRedraw).toHaveBeenCalledWith("station-299"),
    );
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    jest.clearAllMocks();

    for (let index = 0; index < changedPins.length; index += 10) {
      emitStationChanges({ pins: changedPins.slice(index, index + 10) });
      await waitFor(() =>
        expect(mockOnMarkerRender).toHaveBeenCalledWith(changedIds[index]),
      );
    }

    expect(mockOnMarkerRender.mock.calls.flat()).toEqual(changedIds);
    expect(mockOnMarkerRedraw.mock.calls.flat()).toEqual(changedIds);
  },
  LARGE_TREE_TIMEOUT_MS,
);
