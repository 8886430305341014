import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CoverageBadge } from '@/components/schedule/CoverageBadge';
import { Button, Card, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import type { LocalDate } from '@/lib/domain/rows';
import { listMembersWithMissingShifts } from '@/lib/domain/rules/assignments';

/** Says whose missing shifts make the coverage of `date` provisional. */
export function MissingShiftsCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const view = useHouseholdView();
  const members = listMembersWithMissingShifts(view, date);
  const includesViewer = members.some(({ id }) => id === view.user.id);
  const name = members.find(({ id }) => id !== view.user.id)?.displayName;
  const soleSubject = includesViewer ? 'viewer' : 'partner';

  function openPatternBuilder(params: { preset?: string } = {}): void {
    router.navigate({ pathname: '/edit/pattern', params });
  }

  return (
    <Card style={styles.card}>
      <Row>
        <CoverageBadge coverage="provisional" size={18} />
        <Text variant="bodyStrong" style={styles.title}>
          {t(`day.missing.title.${members.length > 1 ? 'both' : soleSubject}`, { name })}
        </Text>
      </Row>
      <Text variant="secondary">{t(`day.missing.message.${soleSubject}`, { name })}</Text>
      {includesViewer && (
        <Row wraps style={styles.actions}>
          <Button
            label={t('day.missing.addShifts')}
            variant="secondary"
            onPress={() => openPatternBuilder()}
          />
          <Button
            label={t('day.missing.noShifts')}
            variant="secondary"
            onPress={() => openPatternBuilder({ preset: 'noShifts' })}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  title: { flex: 1 },
  actions: { marginTop: SPACING.xs },
});
