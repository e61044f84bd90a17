import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppLogo } from '../../components/AppLogo';
import {
  Banner,
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '../../components/ui';
import { spacing } from '../../theme';
import { formatServerAddress } from '../../utils/formatServerAddress';
import { SignInField } from './SignInField';
import { useSignInForm } from './useSignInForm';

interface SignInScreenProps {
  session: { serverUrl: string; systemLogin: string; isExpired: boolean };
}

function SignInHeader(): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <Column style={styles.header}>
      <AppLogo />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          Tereno
        </Text>
        <Text color="textMuted" align="center">
          {t('subtitle')}
        </Text>
      </Column>
    </Column>
  );
}

export function SignInScreen({ session }: SignInScreenProps): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const { control, formFailure, isAddressVisible, ...form } = useSignInForm(
    session.serverUrl,
    session.systemLogin,
  );
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  // On a short screen, the failure and the button lie below the fields.
  useEffect(() => {
    if (formFailure) {
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }, [formFailure, isMotionReduced]);

  const passwordToggle = (
    <IconButton
      icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
      color="textMuted"
      label={isPasswordVisible ? t('hidePassword') : t('showPassword')}
      onPress={() => setIsPasswordVisible(!isPasswordVisible)}
    />
  );

  return (
    <Screen>
      <ScrollContent ref={scrollViewRef} isCentered>
        <Column style={styles.content}>
          <SignInHeader />
          {session.isExpired && (
            <Banner
              tone="amber"
              icon="time-outline"
              title={t('expired.title')}
              message={t('expired.message')}
            />
          )}
          <Card isPadded>
            {isAddressVisible && (
              <SignInField
                control={control}
                name="serverUrl"
                inputMode="url"
                placeholder="erp.example.com"
                hint={t('addressHint')}
                onSubmitEditing={() => form.focusField('systemLogin')}
              />
            )}
            <SignInField
              control={control}
              name="systemLogin"
              autoComplete="username"
              onSubmitEditing={() => form.focusField('password')}
            />
            <SignInField
              control={control}
              name="password"
              autoComplete="current-password"
              secureTextEntry={!isPasswordVisible}
              trailing={passwordToggle}
              enterKeyHint="done"
              submitBehavior="blurAndSubmit"
              onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
            />
            {formFailure && (
              <Banner
                tone="red"
                icon="alert-circle-outline"
                title={t(`failures.${formFailure}`)}
                message={t(`advice.${formFailure}`)}
              />
            )}
            <Button label={t('submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />
          </Card>
          {!isAddressVisible && (
            <Row style={styles.server}>
              <Icon
                name={session.serverUrl.startsWith('https:') ? 'lock-closed' : 'server-outline'}
                size={14}
              />
              <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.address}>
                {formatServerAddress(session.serverUrl)}
              </Text>
              <Button
                variant="link"
                label={t('common:change')}
                accessibilityLabel={t('changeAddress')}
                onPress={form.showAddress}
              />
            </Row>
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  header: { alignItems: 'center', marginBottom: spacing.lg },
  server: { justifyContent: 'center' },
  address: { flexShrink: 1 },
});
