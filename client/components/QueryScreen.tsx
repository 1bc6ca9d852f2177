import { QueryContent, type QueryContentProps } from "./QueryContent";
import { ScreenLayout } from "./ScreenLayout";

/** `QueryContent` for a screen whose `children` render their own `ScreenLayout`. */
export function QueryScreen<Data>(props: QueryContentProps<Data>) {
  const content = <QueryContent {...props} />;

  return props.query.data === undefined ? (
    <ScreenLayout>{content}</ScreenLayout>
  ) : (
    content
  );
}
