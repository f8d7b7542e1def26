import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Gradient } from '@/components/common/Gradient';
import { Icon } from '@/components/common/Icon';
import { useAlertAnnouncement } from '@/components/common/forms/useAlertAnnouncement';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { showToast } from '@/components/common/overlays/toast';
import { useServices } from '@/components/session/contexts';
import { SIGN_IN_CODE_LENGTH } from '@/domain/requests/auth';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import type { AuthScreenProps } from './routes';
import { useAuthAttempt } from './useAuthAttempt';

export function SignInCodeScreen({ route }: AuthScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const { auth } = useServices();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const attempt = useAuthAttempt();
  useAlertAnnouncement(attempt.errorText);

  function submitCode(completeCode: string): void {
    void attempt.runRequest(() => auth.signIn(email, completeCode));
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    attempt.setErrorCode(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    if (!(await attempt.runRequest(() => auth.requestCode(email)))) return;
    setCode('');
    setResendCount(resendCount + 1);
    showToast({ tone: 'success', message: t('code.resent') });
  }

  return (
    <FormScreen header={<PlainHeader variant="back" hasBorder={false} />}>
      <View className="-mt-4 items-center gap-1 px-2">
        <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-accent-subtle">
          <Gradient className="h-[58px] w-[58px] items-center justify-center overflow-hidden rounded-[18px]">
            <Icon name="mail-unread" size={28} color="onPrimary" />
          </Gradient>
        </View>
        <AppText variant="titleLarge" role="heading" className="mb-1">
          {t('code.title')}
        </AppText>
        <AppText color="textSecondary" className="text-center">
          {t('code.subtitle')}
        </AppText>
        <AppText weight="semibold" className="text-center">
          {email}
        </AppText>
      </View>
      <View className="mt-3 gap-5 px-2">
        <CodeInput
          label={t('code.label')}
          code={code}
          isInvalid={attempt.errorText !== undefined && !attempt.isRetryable}
          onChangeCode={changeCode}
        />
        {attempt.errorText !== undefined && (
          <AppText
            role="alert"
            aria-live="polite"
            variant="subhead"
            color="danger"
            className="-mt-2 text-center"
          >
            {attempt.errorText}
          </AppText>
        )}
        <Button
          label={attempt.isRetryable ? t('common:actions.retry') : t('code.submit')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={attempt.isPending}
          onPress={() => submitCode(code)}
        />
        <ResendCodeButton key={resendCount} onPress={resendCode} />
      </View>
    </FormScreen>
  );
}
