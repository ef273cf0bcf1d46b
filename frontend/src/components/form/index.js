export * from './DiscardChangesGuard';
export * from './EmailField';
export * from './FormScreen';
export * from './FormTextField';
export * from './PasswordField';
export * from './PhoneField';
export * from './phoneInput';
export * from './SubmitButton';
