import { FormTextField } from '@/components/form/FormTextField';

export function EmailField() {
  return (
    <FormTextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField({ label = 'Password', isNew }: { label?: string; isNew: boolean }) {
  return (
    <FormTextField
      name="password"
      label={label}
      password
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? 'At least 8 characters' : undefined}
      enterKeyHint="go"
    />
  );
}
