import { isStandardAction, type StandardActionId } from '@hockey/core/game/builtInActions';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Siren from 'lucide-react-native/icons/siren';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { Tone } from '../../ui/theme';

interface ActionAppearance {
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCES: Record<StandardActionId, ActionAppearance> = {
  goal: { icon: Siren, tone: 'primary' },
  goal_against: { icon: ShieldX, tone: 'opponent' },
  shot_on_goal: { icon: Target, tone: 'primaryTint' },
  save: { icon: ShieldCheck, tone: 'opponentTint' },
  faceoff_won: { icon: CircleCheck, tone: 'neutral' },
  faceoff_lost: { icon: CircleX, tone: 'neutral' },
  penalty: { icon: Timer, tone: 'warningTint' },
  opponent_penalty: { icon: Flag, tone: 'opponentTint' },
  shot_missed: { icon: MoveUpRight, tone: 'neutral' },
  blocked_shot: { icon: BrickWall, tone: 'neutral' },
  assist: { icon: Handshake, tone: 'primaryTint' },
  hit: { icon: Zap, tone: 'neutral' },
  takeaway: { icon: CircleArrowUp, tone: 'neutral' },
  giveaway: { icon: CircleArrowDown, tone: 'neutral' },
  goalie_change: { icon: ArrowLeftRight, tone: 'neutral' },
  shootout_goal: { icon: Siren, tone: 'primary' },
  shootout_goal_against: { icon: ShieldX, tone: 'opponent' },
  shootout_miss: { icon: MoveUpRight, tone: 'primaryTint' },
  shootout_save: { icon: ShieldCheck, tone: 'opponentTint' },
};

export function getActionAppearance(actionId: string): ActionAppearance {
  return isStandardAction(actionId) ? APPEARANCES[actionId] : { icon: Star, tone: 'neutral' };
}
