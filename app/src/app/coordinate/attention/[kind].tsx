export { AttentionSectionScreen as default } from '../../../features/safeguarding/attention/attention-section-screen';
