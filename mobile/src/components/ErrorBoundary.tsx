import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { causeOf, restoreMayHelp } from '#/db/failures';
import { useLocale, type MessageKey } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Page } from '#/kit/layout/Screen';
import { Text } from '#/kit/text/Text';
import { reportCrash } from '#/platform/crashes';
import { refreshReads, startRecovery } from '#/stores/book';
import { space } from '#/theme';

interface FailureProps {
  failed: MessageKey;
  error: unknown;
  onRetry: () => void;
  onRestore?: () => void;
  onBack?: () => void;
}

/** A whole screen that says what failed and why, with a way on. */
export function Failure({ failed, error, onRetry, onRestore, onBack }: FailureProps) {
  const { t } = useLocale();
  const cause = causeOf(error);
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.failure}>
        <Text variant="heading" role="heading" align="center">
          {t(failed)}
        </Text>
        <Text tone="inkSoft" align="center" role="alert">
          {cause ? t(cause.key, cause.values) : t('error.nothingChanged')}
        </Text>
        {!cause && (
          <Text variant="caption" tone="inkSoft" align="center" selectable>
            {String(error)}
          </Text>
        )}
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        {onRestore && <Button look="secondary" label={t('restore.choose')} onPress={onRestore} />}
        {onBack && <Button look="secondary" label={t('common.back')} onPress={onBack} />}
      </ScrollView>
    </Page>
  );
}

interface Props {
  children: ReactNode;
  onBack?: () => void;
}

export class ErrorBoundary extends Component<Props, { failure: { error: unknown } | null }> {
  state: { failure: { error: unknown } | null } = { failure: null };

  static getDerivedStateFromError(error: unknown) {
    return { failure: { error } };
  }

  componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  retry = () => {
    // A failed read stays failed until the revision moves on.
    refreshReads();
    this.setState({ failure: null });
  };

  render() {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return (
      <Failure
        failed="error.screenFailed"
        error={failure.error}
        onRetry={this.retry}
        onRestore={restoreMayHelp(failure.error) ? startRecovery : undefined}
        onBack={this.props.onBack}
      />
    );
  }
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.xl },
});
