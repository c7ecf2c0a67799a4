import { createLazyScreen } from '../../../shell/lazy-screen';

export default createLazyScreen('RegisterScreen');
