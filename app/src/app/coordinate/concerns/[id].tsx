export { ConcernsScreen as default } from '../../../features/safeguarding/concerns/concerns-screen';
