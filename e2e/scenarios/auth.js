export const AUTH_SCENARIOS = {
  'sign-in': async ({ phone, captureState }) => {
    await phone.fillFields({ Email: 'luke.borg@example.com', Password: 'wrong-password' });
    await captureState('sign-in', 'Forgot password?');
    await phone.pressButtons('Sign in');
    await captureState('sign-in-rejected', 'don’t match');
  },

  registration: async ({ phone, captureState }) => {
    await phone.pressButtons('Create an account');
    await phone.fillFields({
      'Full name': 'Luke Borg',
      Phone: '7900 0142',
      Email: 'luke.borg@example.com',
      Password: 'a-new-password',
    });
    await captureState('registration', 'Create your account');
    await phone.selectOption('Agency');
    await phone.pressButtons('Create account');
    await captureState('registration-invalid', 'This is required.');
    await phone.pressButtons(/^Code/);
    await captureState('registration-country-code', 'Afghanistan');
  },

  'password-reset': async ({ phone, captureState }) => {
    await phone.pressButtons('Forgot password?');
    await captureState('password-forgotten', 'Reset your password');
    await phone.fillFields({ Email: 'rita.spiteri@example.com' });
    await phone.pressButtons('Send reset link');
    await captureState('password-link-sent', 'Check your email');
    await phone.startApp(null, '/reset-password?token=expired');
    await phone.fillFields({ 'New password': 'a-new-password' });
    await captureState('password-new', 'Choose a new password');
    await phone.pressButtons('Save new password');
    await captureState('password-link-expired', 'This link has expired');
  },
};
