import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Agenda, FieldDef } from '../../api/generated';
import { Card, ScrollContent, SectionHeader } from '../../components/ui';
import { spacing } from '../../theme';
import { groupFieldsBySection } from '../../utils/recordFields';
import { buildFocusProps } from './focusOrder';
import { FormField, type FormControl } from './FormField';

/** Leaves room for the section title above a field that is scrolled into view. */
const SCROLL_MARGIN = 56;

interface FormContentProps {
  control: FormControl;
  fields: FieldDef[];
  agenda: Agenda;
  header: ReactNode;
  footer: ReactNode;
}

/** The scrolling part of the form, with one card a section. */
export function FormContent({
  control,
  fields,
  agenda,
  header,
  footer,
}: FormContentProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const focusPropsByKey = useMemo(() => buildFocusProps(fields), [fields]);

  const scrollToView = useCallback(
    (view: View) => {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: top - SCROLL_MARGIN, animated: !isMotionReduced }),
        );
      }
    },
    [isMotionReduced],
  );

  return (
    <ScrollContent ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {header}
        {groupFieldsBySection(fields).map(section => (
          <View key={section.title ?? ''}>
            <SectionHeader title={section.title ?? agenda.name} />
            <Card isPadded>
              {section.fields.map(field => (
                <FormField
                  key={field.key}
                  control={control}
                  index={fields.indexOf(field)}
                  field={field}
                  agenda={agenda}
                  focusProps={focusPropsByKey.get(field.key)}
                  scrollToView={scrollToView}
                />
              ))}
            </Card>
          </View>
        ))}
        {footer}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
