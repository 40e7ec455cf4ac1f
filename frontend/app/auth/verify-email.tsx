import { formScreen } from '@/platform/form-screen';

export default formScreen('VerifyEmail');
