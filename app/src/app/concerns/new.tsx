export { RaiseConcernScreen as default } from '../../features/safeguarding/concerns/raise-concern-screen';
