import { useState } from "react";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value) {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone="info"
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </RowGroup>
      </ModalSheet>
    </>
  );
}
