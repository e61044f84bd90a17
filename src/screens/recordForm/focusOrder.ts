import { createRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { FieldDef } from '../../api/generated';
import type { FocusProps } from '../../components/records/fieldInputProps';
import { groupFieldsBySection } from '../../utils/recordFields';

const TEXT_INPUT_TYPES = new Set(['text', 'number', 'phone', 'email', 'url', 'barcode']);

function getReturnKeyProps(nextRef?: RefObject<TextInput | null>): FocusProps {
  if (!nextRef) {
    return { enterKeyHint: 'done' };
  }
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextRef.current?.focus(),
  };
}

/**
 * Returns, by field key, the props that make the return key focus the next text input in display
 * order. In a multiline input the key still inserts a line break.
 */
export function buildFocusProps(fields: FieldDef[]): Map<string, FocusProps> {
  const textFields = groupFieldsBySection(fields)
    .flatMap(section => section.fields)
    .filter(field => TEXT_INPUT_TYPES.has(field.type));
  const refs = textFields.map(() => createRef<TextInput>());
  return new Map(
    textFields.map((field, index) => [
      field.key,
      { ref: refs[index], ...(!field.multiline && getReturnKeyProps(refs.at(index + 1))) },
    ]),
  );
}
