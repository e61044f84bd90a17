import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useRecordFields } from '../../hooks/useRecordFields';
import { useLanguage } from '../../i18n';
import type { FieldErrors } from '../../utils/fieldValidation';
import type { FlatPatch } from '../../utils/recordPatch';
import { buildFormDefinition, type FormSubject } from './formDefinition';
import { buildFormSchema, type FormDefinition, type FormValues } from './formSchema';

export interface RecordFormState {
  definition: FormDefinition;
  form: UseFormReturn<FormValues, unknown, FlatPatch>;
}

/** Shows `fieldErrors` beside their inputs and scrolls to the first. */
function showFieldErrors({ definition, form }: RecordFormState, fieldErrors: FieldErrors): void {
  const invalidFields = definition.fields.filter(field => Object.hasOwn(fieldErrors, field.key));
  for (const field of invalidFields) {
    form.setError(
      `inputs.${definition.fields.indexOf(field)}`,
      { message: fieldErrors[field.key] },
      { shouldFocus: field === invalidFields[0] },
    );
  }
}

/** Builds the form of `subject`, with the inputs of a restored draft and the server's field errors. */
export function useRecordForm(
  subject: FormSubject,
  draftInputs: Record<string, unknown> = {},
): RecordFormState {
  const recordFields = useRecordFields(subject.agenda);
  // Fixed, because the number inputs hold text in the format of this locale.
  const [locale] = useState(useLanguage());
  const definition = useMemo(
    () => buildFormDefinition(subject, recordFields, locale),
    [subject, recordFields, locale],
  );
  const inputs = definition.fields.map(({ key }, index) =>
    Object.hasOwn(draftInputs, key) ? draftInputs[key] : definition.initialInputs[index],
  );
  const form = useForm<FormValues, unknown, FlatPatch>({
    defaultValues: { inputs },
    resolver: zodResolver(buildFormSchema(definition)),
  });

  useEffect(() => {
    showFieldErrors({ definition, form }, subject.refusedEdit?.error?.fieldErrors ?? {});
  }, [definition, form, subject]);

  return { definition, form };
}
