export { FeedbackScreen as default } from '../../../features/my-tasks/feedback-screen';
