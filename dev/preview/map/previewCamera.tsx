import * as ImagePicker from "expo-image-picker";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";

import type {
  CameraService,
  Photo,
  QrScannerProps,
} from "@/platform/camera/types";

import { createPreviewPermission } from "./previewPermission";

/** Treats text that is pasted into the page as a scanned code. */
function QrScanner({ onScan }: QrScannerProps): ReactElement {
  useEffect(() => {
    const handlePaste = ({ target, clipboardData }: ClipboardEvent): void => {
      if (clipboardData && !(target instanceof HTMLInputElement))
        onScan(clipboardData.getData("text"));
    };
    document.addEventListener("paste", handlePaste);
    return () => document.removeEventListener("paste", handlePaste);
  }, [onScan]);

  return (
    <LinearGradient
      colors={["#2B3440", "#0D1117"]}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function pickFile(): Promise<Photo | null> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: "images",
  });
  const { uri, file } = assets?.[0] ?? {};
  if (!uri || !file) return null;
  return {
    uri,
    appendToForm: (form, fieldName) => form.append(fieldName, file),
  };
}

export const previewCamera: CameraService = {
  permission: createPreviewPermission("camera"),
  QrScanner,
  takePhoto: pickFile,
  pickPhoto: pickFile,
};
