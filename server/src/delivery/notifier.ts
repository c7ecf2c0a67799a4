export interface Notifier {
  send(message: { to: string; title: string; body: string; data: { signupId?: string } }): Promise<void>;
}
