export { NotFoundScreen as default } from '../shell/unavailable-screens';
