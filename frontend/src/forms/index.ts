// The screens with text fields. On the web they and their form library are a file of their own.
export { AddCode } from './add-code';
export { DeleteAccount } from './delete-account';
export { ForgotPassword } from './forgot-password';
export { NameLink } from './name-link';
export { SignIn } from './sign-in';
export { SignUp } from './sign-up';
export { VerifyEmail } from './verify-email';
