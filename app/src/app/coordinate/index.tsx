export { AttentionScreen as default } from '../../features/safeguarding/attention/attention-screen';
