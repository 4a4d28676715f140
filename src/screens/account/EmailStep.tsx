import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner, Button, EmptyState, FormTextField } from '@/components/common';
import { FormScreen, StackHeader } from '@/components/layout';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { requestSignInCode } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';

import { describeRequestError } from './describeRequestError';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(
      z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter an email address, like name@example.com' }),
    ),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const dispatch = useAppDispatch();
  const isShort = useIsShortWindow();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useMutation({
    mutationFn: (email: string) => dispatch(requestSignInCode(email)),
    onSuccess: (_result, email) => onCodeSent(email),
  });
  const submitForm = handleSubmit(({ email }) => !request.isPending && request.mutate(email));

  return (
    <FormScreen
      header={<StackHeader title="Sign in" />}
      footer={
        <>
          {request.isError && <Banner tone="error" message={describeRequestError(request.error)} />}
          <Button label="Email me a code" isLoading={request.isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      <EmptyState
        isCompact
        motif={isShort ? undefined : 'cloud'}
        title="Keep every stitch safe"
        message="Sign in to back up your work or bring it to this device. Everything already here is kept."
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        hint="No password needed. New here? This creates your account."
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
