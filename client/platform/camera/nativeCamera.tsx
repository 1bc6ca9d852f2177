import { Camera, CameraView } from "expo-camera";
import * as ImagePicker from "expo-image-picker";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { createPermission } from "@/platform/permissions";

import type { CameraService, Photo, QrScannerProps } from "./types";

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  quality: 0.6,
  // Converts HEIC, which the server does not accept, to JPEG.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function QrScanner({ onScan, isTorchOn }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

function getPhoto(result: ImagePicker.ImagePickerResult): Photo | null {
  const asset = result.assets?.[0];
  if (!asset) return null;
  // React Native uploads a file from this descriptor, which the DOM types do not declare.
  const file = {
    uri: asset.uri,
    name: "photo",
    type: asset.mimeType ?? "image/jpeg",
  };
  return {
    uri: asset.uri,
    appendToForm: (form, fieldName) =>
      form.append(fieldName, file as unknown as Blob),
  };
}

export const nativeCamera: CameraService = {
  permission: createPermission(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  QrScanner,
  takePhoto: async () =>
    getPhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  pickPhoto: async () =>
    getPhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
};
