export { FeedbackListScreen as default } from '../../features/safeguarding/feedback-list-screen';
