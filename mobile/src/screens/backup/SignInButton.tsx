import { act } from '#/hooks/job';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { jobStore } from '#/stores/job';
import { signInAndOfferRestore } from './actions/restore';

interface Props {
  look?: 'primary' | 'secondary';
  /** Runs once the user is signed in, and has restored the account's backup or turned it down. */
  onSignedIn?: () => Promise<unknown>;
}

export function SignInButton({ look, onSignedIn }: Props) {
  const { t } = useLocale();
  const busy = jobStore((state) => state.busy);
  const onPress = () => void act(async () => (await signInAndOfferRestore()) && onSignedIn?.());
  return <Button look={look} label={t('account.signIn')} disabled={busy} onPress={onPress} />;
}
