import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { ErrorBanner } from './banner';
import { Button, type ButtonVariant } from './button';
import { Card } from './card';
import type { IconSource } from './icon';
import { Text } from './text';
import { radius, spacing } from './theme';
import { throwIfFailed, useAction } from './use-action';
import { useAnnouncement } from './use-announcement';

interface ConfirmationProps {
  question: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** If it rejects or returns a failed mutation result, the error is shown and the step stays open. */
  onConfirm: () => unknown;
  onCancel: () => void;
  /** Consequences or options, between the question and the buttons. */
  children?: ReactNode;
}

/** The question comes first, so the second press of a double tap lands on text instead of on a button. */
export function ConfirmationCard(props: ConfirmationProps & { cancelButtonRef?: Ref<View> }) {
  const {
    question,
    message,
    confirmLabel,
    cancelLabel,
    danger,
    onConfirm,
    onCancel,
    cancelButtonRef,
    children,
  } = props;
  const { t } = useI18n();
  const confirm = useAction(onConfirm);
  useAnnouncement(question, 'assertive');
  return (
    <Card>
      <View style={{ gap: spacing.xs, minHeight: spacing.xxl }}>
        <Text variant="heading">{question}</Text>
        {message ? <Text color="muted">{message}</Text> : null}
      </View>
      {children}
      <ErrorBanner error={confirm.error} />
      <Button variant={danger ? 'danger' : 'filled'} label={confirmLabel} onPress={confirm.run} />
      <Button ref={cancelButtonRef} label={cancelLabel ?? t('common.goBack')} onPress={onCancel} />
    </Card>
  );
}

/** Asks within the page. It takes the focus, and Escape cancels it. */
export function Confirmation(props: ConfirmationProps) {
  const containerRef = useRef<View>(null);
  useEffect(() => containerRef.current?.focus(), []);
  return (
    <View
      ref={containerRef}
      role="group"
      aria-label={props.question}
      tabIndex={-1}
      onKeyDown={(event) => {
        if (event.nativeEvent.key === 'Escape') props.onCancel();
      }}
      style={{ borderRadius: radius.card }}
    >
      <ConfirmationCard {...props} />
    </View>
  );
}

interface ConfirmButtonProps extends Omit<ConfirmationProps, 'onCancel'> {
  label: string;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconSource;
}

/** A button that is replaced by a `Confirmation` when pressed. */
export function ConfirmButton({
  label,
  accessibilityLabel,
  variant,
  icon,
  onConfirm,
  ...props
}: ConfirmButtonProps) {
  const [status, setStatus] = useState<'closed' | 'open' | 'cancelled'>('closed');
  const buttonRef = useRef<View>(null);
  useEffect(() => {
    if (status === 'cancelled') buttonRef.current?.focus();
  }, [status]);

  async function confirmAndClose() {
    throwIfFailed(await onConfirm());
    setStatus('closed');
  }

  if (status === 'open') {
    return <Confirmation {...props} onConfirm={confirmAndClose} onCancel={() => setStatus('cancelled')} />;
  }
  return (
    <Button
      ref={buttonRef}
      label={label}
      accessibilityLabel={accessibilityLabel}
      variant={variant ?? (props.danger ? 'danger' : 'outline')}
      icon={icon}
      onPress={() => setStatus('open')}
    />
  );
}
