import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/Divider";
import { SectionHeading } from "@/components/SectionHeading";
import { Surface } from "@/components/Surface";

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ title, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {title !== undefined && <SectionHeading title={title} />}
      <Surface style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
