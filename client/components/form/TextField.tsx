import { useStore } from "@tanstack/react-form";

import { getFirstError, useFieldContext } from "@/components/form/formContext";
import {
  TextInputBox,
  type TextInputBoxProps,
} from "@/components/TextInputBox";

export function TextField(props: TextInputBoxProps) {
  const field = useFieldContext<string>();
  const value = useStore(field.store, (state) => state.value);
  const error = useStore(field.store, getFirstError);

  return (
    <TextInputBox
      value={value}
      error={error}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      {...props}
    />
  );
}
