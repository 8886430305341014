import { memo, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Row } from '@/components/ui';
import { GUTTER } from '@/constants/spacing';
import type { PatternTemplate } from '@/lib/forms/patternDraft';

interface TemplatePickerProps {
  templates: readonly PatternTemplate[];
  selectedId: string | undefined;
  onSelect: (template: PatternTemplate) => void;
}

export const TemplatePicker = memo(function TemplatePicker({
  templates,
  selectedId,
  onSelect,
}: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const [initialId] = useState(selectedId);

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
              onPress={() => onSelect(template)}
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
