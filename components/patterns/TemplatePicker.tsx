import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, Row } from '@/components/ui';
import { GUTTER } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import type { PatternTemplate } from '@/lib/forms/patternDraft';
import { listPatternTemplates } from '@/lib/forms/patternTemplates';

interface TemplatePickerProps {
  selectedId: string | undefined;
  onSelect: (template: PatternTemplate) => void;
}

export function TemplatePicker({ selectedId, onSelect }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const { adapters } = useServices();
  const templates = useMemo(
    () => listPatternTemplates(t, view, () => adapters.generateId()),
    [t, view, adapters],
  );

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <Row role="radiogroup" aria-label={t('patterns.templates')} style={styles.chips}>
        {templates.map((template) => (
          <Chip
            key={template.id}
            role="radio"
            label={template.name}
            isSelected={template.id === selectedId}
            onPress={() => onSelect(template)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER },
});
