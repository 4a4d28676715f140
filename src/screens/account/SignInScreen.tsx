import { useState } from 'react';

import type { RootScreenProps } from '@/navigation/routes';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent)
    return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} onDone={navigation.goBack} />;
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(address) => {
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
}
