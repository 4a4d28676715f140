import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { isApiError } from '@/api';
import { Banner, Button, EmptyState, useDialog, useToast } from '@/components/common';
import { FormScreen, StackHeader } from '@/components/layout';
import { useHaptics } from '@/hooks/useHaptics';
import { requestSignInCode, verifySignInCode } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { describeRequestError } from './describeRequestError';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onDone: () => void;
}

function isCodeRefused(error: unknown): boolean {
  return isApiError(error, 'code_wrong', 'code_expired');
}

export function CodeStep({ email, onChangeEmail, onDone }: CodeStepProps) {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const haptics = useHaptics();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');

  function confirmMerge(previousEmail: string): Promise<boolean> {
    return dialog.confirm({
      title: 'Add this device’s work to another account?',
      message: `The projects and supplies here were last used with ${previousEmail}. Signing in adds them to ${email}.`,
      confirmLabel: 'Add and sign in',
    });
  }

  const verification = useMutation({
    mutationFn: (typedCode: string) => dispatch(verifySignInCode({ email, code: typedCode, confirmMerge })),
    onError(error) {
      haptics.playError();
      if (isCodeRefused(error)) setCode('');
    },
  });

  const resend = useMutation({
    mutationFn: () => dispatch(requestSignInCode(email)),
    onMutate: () => verification.reset(),
    onSuccess() {
      countdown.restart();
      setCode('');
      toast.show({ tone: 'success', message: 'A new code is on its way' });
    },
  });

  // A callback passed to `mutate` does not run after the user has left the screen.
  function verifyCode(typedCode: string): void {
    verification.mutate(typedCode, {
      onSuccess(outcome) {
        if (outcome === 'cancelled') return onChangeEmail();
        haptics.playSuccess();
        toast.show({ tone: 'success', message: 'You’re signed in' });
        onDone();
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    resend.reset();
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
    else verification.reset();
  }

  const error = verification.error ?? resend.error;
  const { remainingSeconds } = countdown;
  return (
    <FormScreen
      header={<StackHeader title="Sign in" onLeadingPress={onChangeEmail} />}
      footer={
        <Button
          label={verification.isError && code ? 'Try again' : 'Sign in'}
          isLoading={verification.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <EmptyState
        isCompact
        title="Check your email"
        message={`We’re sending a six-digit code to ${email}. It works for 10 minutes.`}
      />
      <CodeInput code={code} isInvalid={isCodeRefused(verification.error)} onChange={changeCode} />
      {error && <Banner tone="error" message={describeRequestError(error)} />}
      <Button
        label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
        variant="plain"
        isSmall
        isLoading={resend.isPending}
        isDisabled={remainingSeconds > 0 || verification.isPending}
        onPress={() => resend.mutate()}
      />
    </FormScreen>
  );
}
