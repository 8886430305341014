import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Column, Icon, Logo, Row, Screen, Text, useBottomOffset } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/contexts/ThemeContext';

import { EmailForm } from './EmailForm';
import { SampleDays } from './SampleDays';

/** The height of the error and the button under the field, which stay above the keyboard too. */
const KEYBOARD_CLEARANCE = 120;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const palette = usePalette();
  const paddingBottom = useBottomOffset() + SPACING.md;

  return (
    <Screen isScrollable={false}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View style={styles.upperSpace} />
        <Column gap="xl" style={styles.brand}>
          <Logo size={96} />
          <Column>
            <Text
              role="heading"
              variant="display"
              isCentred
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t('auth.appName')}
            </Text>
            <Text variant="script" isCentred style={styles.tagline}>
              {t('auth.tagline')}
            </Text>
          </Column>
          <SampleDays />
        </Column>
        <EmailForm
          onCodeSent={(email) => router.push({ pathname: '/sign-in/code', params: { email } })}
        />
        <View style={styles.lowerSpace} />
        <Row style={styles.privacy}>
          <Icon icon={Lock} colour={palette.textSecondary} size={14} />
          <Text variant="secondary" style={styles.privacyText}>
            {t('auth.privacy')}
          </Text>
        </Row>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.xl },
  upperSpace: { flexGrow: 2, minHeight: SPACING.xl },
  lowerSpace: { flexGrow: 3, minHeight: SPACING.lg },
  brand: { alignItems: 'center', marginBottom: SPACING.xxl + SPACING.sm },
  tagline: { fontSize: 23, lineHeight: 28 },
  privacy: { justifyContent: 'center' },
  privacyText: { flexShrink: 1 },
});
