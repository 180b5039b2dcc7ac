import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Icon, Row, Text } from '..';
import { createStyles, spacing, useIsDesktop } from '../../theme';
import { Logo } from '../Logo';

const BENEFITS = [
  ['accuracy', 'checkmark-done-outline'],
  ['search', 'search-outline'],
  ['sharing', 'people-outline'],
] as const;

interface AuthLayoutProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of the signed-out screens: the brand above the form on a phone, and beside it on desktop. */
export function AuthLayout({ title, message, children }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isDesktop && styles.desktopContent]}
      >
        <View style={[styles.brand, isDesktop && styles.desktopHalf]}>
          <Column gap={isDesktop ? 'xl' : 'xs'} style={styles.column}>
            <Logo isLarge />
            <Text variant={isDesktop ? 'display' : 'body'} color={isDesktop ? 'onAppBar' : 'onAppBarMuted'}>
              {t('tagline')}
            </Text>
            {isDesktop && (
              <Column>
                {BENEFITS.map(([key, icon]) => (
                  <Row key={key}>
                    <Icon name={icon} color="accent" />
                    <Text color="onAppBarMuted" style={styles.benefit}>
                      {t(`benefits.${key}`)}
                    </Text>
                  </Row>
                ))}
              </Column>
            )}
          </Column>
        </View>
        <View
          style={[
            styles.paper,
            isDesktop ? styles.desktopHalf : styles.phonePaper,
            { paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <Column gap="lg" style={styles.column}>
            <Column gap="xs">
              <Text headingLevel={1} variant="title">
                {title}
              </Text>
              {message ? <Text color="textMuted">{message}</Text> : null}
            </Column>
            {children}
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  screen: { flex: 1, backgroundColor: colors.appBar },
  content: { flexGrow: 1 },
  desktopContent: { flexDirection: 'row' },
  desktopHalf: { flex: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  brand: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  benefit: { flex: 1 },
  paper: { padding: spacing.xl, backgroundColor: colors.background },
  phonePaper: { flexGrow: 1, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
}));
