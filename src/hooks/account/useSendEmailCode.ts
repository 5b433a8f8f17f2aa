import { useRuntime } from '../../context/RuntimeContext';
import { sendEmailCode } from '../../services/account/recoveryEmail';
import { useLanguage } from '../useLanguage';

export function useSendEmailCode(): (email: string) => Promise<void> {
  const runtime = useRuntime();
  const language = useLanguage();
  return (email) => sendEmailCode(runtime, { email, language });
}
