import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Gradient } from '@/components/common/Gradient';
import { TextField } from '@/components/common/forms/TextField';
import { Logo } from '@/components/common/illustrations/Logo';
import { StreetIllustration } from '@/components/common/illustrations/StreetIllustration';
import { FocusedStatusBar } from '@/components/common/layout/FocusedStatusBar';
import { useIsShortWindow } from '@/components/common/layout/useIsShortWindow';
import { useServices } from '@/components/session/contexts';
import { useAppSelector } from '@/components/session/state/reduxStore';
import { emailSchema } from '@/domain/fields';
import { translateErrorCode } from '@/i18n/lookups';
import type { AuthScreenProps } from './routes';
import { useAuthAttempt } from './useAuthAttempt';

/** Keeps the button under the field above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const { auth } = useServices();
  const signOutCause = useAppSelector((state) => state.auth.errorCode);
  const [typedEmail, setTypedEmail] = useState('');
  const attempt = useAuthAttempt();

  async function requestCode(): Promise<void> {
    const { data: email } = emailSchema.safeParse(typedEmail);
    if (!email) return attempt.setErrorCode('invalid_email');
    if (await attempt.runRequest(() => auth.requestCode(email)))
      navigation.navigate('SignInCode', { email });
  }

  return (
    <Gradient variant="header" className="flex-1">
      <FocusedStatusBar isOnGradient />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}
      >
        <View className="grow items-center justify-center px-6 py-4">
          <Logo size={isShort ? 56 : 88} isInverted />
          <AppText variant="display" color="onPrimary" className={isShort ? 'mt-2' : 'mt-5'}>
            {t('common:appName')}
          </AppText>
          <AppText
            variant="headline"
            weight="medium"
            color="onPrimary"
            className="mt-2 max-w-[280px] text-center"
          >
            {t('tagline')}
          </AppText>
        </View>
        <StreetIllustration />
        <View
          className="gap-[18px] rounded-t-sheet bg-surface px-6 pt-6"
          style={{ paddingBottom: insets.bottom + 28 }}
        >
          <View className="gap-1.5">
            <AppText variant="titleLarge" role="heading">
              {t('signIn.title')}
            </AppText>
            <AppText color="textSecondary">{t('signIn.subtitle')}</AppText>
          </View>
          {signOutCause !== null && <Banner tone="info" title={translateErrorCode(signOutCause)} />}
          <TextField
            label={t('signIn.email')}
            icon="mail-outline"
            value={typedEmail}
            error={attempt.errorText}
            onChangeText={(text) => {
              setTypedEmail(text);
              attempt.setErrorCode(null);
            }}
            onSubmitEditing={requestCode}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          <Button
            label={attempt.isRetryable ? t('common:actions.retry') : t('signIn.submit')}
            isLoading={attempt.isPending}
            onPress={requestCode}
          />
          <AppText variant="footnote" color="textSecondary" className="text-center">
            {t('signIn.newHere')}
          </AppText>
        </View>
      </KeyboardAwareScrollView>
    </Gradient>
  );
}
