import type { ReactNode } from "react";

import { QueryContent, type QueryContentProps } from "./QueryContent";
import { ScreenLayout } from "./ScreenLayout";

interface QueryScreenProps<Data> extends QueryContentProps<Data> {
  /** Shown below the error and the offline state. */
  failureHelp?: ReactNode;
}

/** `QueryContent` for a screen whose `children` render their own `ScreenLayout`. */
export function QueryScreen<Data>({
  failureHelp,
  ...props
}: QueryScreenProps<Data>) {
  const { data, isError, isPaused } = props.query;
  const content = <QueryContent {...props} />;
  if (data !== undefined) return content;

  return (
    <ScreenLayout>
      {content}
      {(isError || isPaused) && failureHelp}
    </ScreenLayout>
  );
}
