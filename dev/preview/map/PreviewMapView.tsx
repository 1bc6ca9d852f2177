import { useQuery } from "@tanstack/react-query";
import {
  type CSSProperties,
  memo,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { getMarkerLayout, MarkerGraphic } from "@/components/map/MarkerGraphic";
import { MAP_PALETTES } from "@/constants/mapPalette";
import { fontFamilies } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import type {
  MapCamera,
  MapHandle,
  MapMarker,
  MapViewProps,
} from "@/platform/map/types";

import { loadBasemap } from "./basemap";
import { drawMap } from "./drawMap";
import {
  createProjection,
  fitCamera,
  type Frame,
  getInnerBounds,
  type Point,
  projectPoint,
  transformCamera,
} from "./projection";
import { useMapGestures } from "./useMapGestures";

const VIEWPORT_REPORT_DELAY_MS = 120;
const CANVAS_STYLE: CSSProperties = {
  width: "100%",
  height: "100%",
  cursor: "grab",
  touchAction: "none",
};

const MemoisedGraphic = memo(MarkerGraphic);

function getMarkerStyle(marker: MapMarker, [x, y]: Point): CSSProperties {
  const { anchorY, zIndex } = getMarkerLayout(marker);
  return {
    position: "absolute",
    left: x,
    top: y,
    zIndex,
    transform: `translate(-50%, ${-anchorY * 100}%)`,
    cursor: "pointer",
    whiteSpace: "nowrap",
    userSelect: "none",
  };
}

function MapSurface({
  ref,
  frame,
  initialBounds,
  markers,
  polylines = [],
  onViewportChange,
  onMarkerPress,
  onPress,
  onPan,
}: MapViewProps & { frame: Frame }) {
  const { colors, scheme } = useAppTheme();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [camera, setCamera] = useState<MapCamera>(() =>
    fitCamera(initialBounds, frame),
  );
  const { data: basemap } = useQuery({
    queryKey: ["previewBasemap"],
    queryFn: loadBasemap,
    staleTime: "static",
    structuralSharing: false,
    networkMode: "always",
    meta: { persist: false },
  });

  useImperativeHandle(ref, () => ({
    showBounds: (bounds) => setCamera(fitCamera(bounds, frame)),
    moveCamera: setCamera,
  }));

  const gestureHandlers = useMapGestures({
    onTransform: (transform) => {
      setCamera((current) => transformCamera(current, frame, transform));
      onPan?.();
    },
    onTap: () => onPress?.(),
  });

  const reportViewport = useEffectEvent(() =>
    onViewportChange?.(getInnerBounds(camera, frame)),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportViewport(), VIEWPORT_REPORT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  useEffect(() => {
    const context = canvasRef.current?.getContext("2d");
    if (!context) return;
    context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
    drawMap(context, {
      basemap,
      camera,
      frame,
      palette: MAP_PALETTES[scheme],
      fontFamily: fontFamilies.semiBold,
      polylines,
      polylineColor: colors.info,
    });
  }, [basemap, camera, frame, scheme, polylines, colors.info]);

  const projection = createProjection(camera, frame);

  return (
    <>
      <canvas
        ref={canvasRef}
        data-testid="preview-map"
        aria-busy={!basemap}
        width={frame.width * devicePixelRatio}
        height={frame.height * devicePixelRatio}
        style={CANVAS_STYLE}
        {...gestureHandlers}
      />
      {markers.map((marker) => (
        <div
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          data-marker-id={marker.id}
          data-marker-kind={marker.kind}
          style={getMarkerStyle(marker, projectPoint(projection, marker))}
          onClick={() => onMarkerPress?.(marker.id)}
        >
          <MemoisedGraphic {...marker} />
        </div>
      ))}
    </>
  );
}

/** Draws the dev data on a canvas in place of the phone's map. */
export function PreviewMapView({ ref, ...props }: MapViewProps) {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [earlyBounds, setEarlyBounds] = useState(props.initialBounds);
  const surfaceRef = useRef<MapHandle>(null);

  useImperativeHandle(ref, () => ({
    showBounds: (bounds) =>
      (surfaceRef.current?.showBounds ?? setEarlyBounds)(bounds),
    moveCamera: (camera) => surfaceRef.current?.moveCamera(camera),
  }));

  return (
    <View
      style={styles.container}
      // A hidden tab reports a size of zero.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setSize(layout)
      }
    >
      {size && (
        <MapSurface
          {...props}
          ref={surfaceRef}
          initialBounds={earlyBounds}
          frame={{
            width: size.width,
            height: size.height,
            padding: props.padding,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, overflow: "hidden" },
});
