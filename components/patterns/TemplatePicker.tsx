import { memo, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Row } from '@/components/ui';
import { GUTTER } from '@/constants/spacing';
import { useDialogs } from '@/hooks/useDialogs';
import type { PatternTemplate } from '@/lib/forms/patternDraft';

interface TemplatePickerProps {
  templates: readonly PatternTemplate[];
  selectedId: string | undefined;
  /** Whether selecting a template would replace a sequence that the user built. */
  hasCustomSequence: boolean;
  onSelect: (template: PatternTemplate) => void;
}

export const TemplatePicker = memo(function TemplatePicker({
  templates,
  selectedId,
  hasCustomSequence,
  onSelect,
}: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  const scroller = useRef<ScrollView>(null);
  const [initialId] = useState(selectedId);

  async function selectTemplate(template: PatternTemplate): Promise<void> {
    const mayReplace =
      !hasCustomSequence ||
      (await askConfirmation({
        title: t('patterns.switch.title', { name: template.name }),
        message: t('patterns.switch.message'),
        confirmLabel: t('patterns.switch.confirm'),
      }));
    if (mayReplace) onSelect(template);
  }

  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    scroller.current?.scrollTo({ x: nativeEvent.layout.x - GUTTER, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={t('patterns.templates')} style={styles.chips}>
        {templates.map((template) => (
          <View key={template.id} onLayout={template.id === initialId ? revealChip : undefined}>
            <Chip
              role="radio"
              label={
                template.isSaved
                  ? t('patterns.savedTemplate', { name: template.name })
                  : template.name
              }
              isSelected={template.id === selectedId}
              onPress={() => selectTemplate(template)}
            />
          </View>
        ))}
      </Row>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER },
});
