import { memo, useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Agenda, FieldDef } from '../../api/generated';
import type { FocusProps } from '../../components/records/fieldInputProps';
import { useAgenda } from '../../hooks/useAgendas';
import { useFieldErrorMessage } from '../../hooks/useFieldErrorMessage';
import type { FlatPatch } from '../../utils/recordPatch';
import { FieldInput } from './FieldInput';
import type { FormValues } from './formSchema';

export type FormControl = Control<FormValues, unknown, FlatPatch>;

interface FormFieldProps {
  control: FormControl;
  index: number;
  field: FieldDef;
  agenda: Agenda;
  focusProps?: FocusProps;
  scrollToView: (view: View) => void;
}

/** Subscribes to one input, so that a keystroke re-renders only this field. */
export const FormField = memo(function FormFieldView({
  control,
  index,
  field,
  agenda,
  focusProps,
  scrollToView,
}: FormFieldProps): ReactElement {
  const viewRef = useRef<View>(null);
  const getErrorMessage = useFieldErrorMessage();
  // The server may have refused a value under a limit that arrives after the form has opened.
  const latestField = useAgenda(agenda.id).data?.fieldDefs.find(({ key }) => key === field.key);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `inputs.${index}` });

  // After a failed submit React Hook Form calls `focus` on the first field with an error.
  useImperativeHandle(
    ref,
    () => ({ focus: () => viewRef.current && scrollToView(viewRef.current) }),
    [scrollToView],
  );

  return (
    <View ref={viewRef} collapsable={false}>
      <FieldInput
        field={field}
        agenda={agenda}
        input={value}
        error={error?.message && getErrorMessage(error.message, latestField ?? field)}
        focusProps={focusProps}
        onChange={onChange}
      />
    </View>
  );
});
