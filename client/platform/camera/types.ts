import type { ComponentType } from "react";

import type { Permission } from "@/platform/permissions";

export interface QrScannerProps {
  /** Called with the code's text, repeatedly while the code stays in view. */
  onScan: (text: string) => void;
  isTorchOn?: boolean;
}

export interface Photo {
  uri: string;
  /** Adds the image to a multipart request body as the file field `fieldName`. */
  appendToForm(form: FormData, fieldName: string): void;
}

export interface CameraService {
  permission: Permission;
  /** A viewfinder that fills its parent. It needs `permission`. */
  QrScanner: ComponentType<QrScannerProps>;
  /** Opens the system camera, which needs `permission`. Resolves to null if the user cancels. */
  takePhoto(): Promise<Photo | null>;
  /** Opens the system photo picker. Resolves to null if the user cancels. */
  pickPhoto(): Promise<Photo | null>;
}
