import type { ReactElement } from 'react';

import { CodeStep } from '@/components/signIn/CodeStep';
import { EmailStep } from '@/components/signIn/EmailStep';
import { Screen } from '@/components/ui/Screen';
import { useSignIn } from '@/lib/hooks/useSignIn';

export default function SignInScreen(): ReactElement {
  const flow = useSignIn();
  return <Screen>{flow.step === 'email' ? <EmailStep flow={flow} /> : <CodeStep flow={flow} />}</Screen>;
}
