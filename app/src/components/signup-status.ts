import type { SignupStatus } from '@volunteer/core/signups/status';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { IconSource } from '../ui/icon';
import type { Tone } from '../ui/theme';

/** The matching word is `common.signupStatuses.<status>`. */
export const SIGNUP_STATUS_STYLES: Record<SignupStatus, { icon: IconSource; tone: Tone }> = {
  pending: { icon: Hourglass, tone: 'info' },
  confirmed: { icon: CircleCheck, tone: 'success' },
  started: { icon: CirclePlay, tone: 'success' },
  finished: { icon: CircleCheck, tone: 'success' },
  declined: { icon: CircleX, tone: 'neutral' },
  cancelled: { icon: CircleX, tone: 'neutral' },
  no_show: { icon: CircleDashed, tone: 'neutral' },
};
