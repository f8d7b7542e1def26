import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';
import { BoardArtwork } from './BoardArtwork';
import { CallsArtwork } from './CallsArtwork';
import { ChatArtwork } from './ChatArtwork';
import { CustomersArtwork } from './CustomersArtwork';
import { ErrorArtwork } from './ErrorArtwork';
import { FilesArtwork } from './FilesArtwork';
import { InboxArtwork } from './InboxArtwork';
import { LockedArtwork } from './LockedArtwork';
import { NotificationsArtwork } from './NotificationsArtwork';
import { OfflineArtwork } from './OfflineArtwork';
import { ReviewsArtwork } from './ReviewsArtwork';
import { ScheduleArtwork } from './ScheduleArtwork';
import { SearchArtwork } from './SearchArtwork';
import { TasksArtwork } from './TasksArtwork';

const ASPECT_RATIO = 240 / 180;

const ARTWORKS = {
  board: BoardArtwork,
  calls: CallsArtwork,
  chat: ChatArtwork,
  customers: CustomersArtwork,
  error: ErrorArtwork,
  files: FilesArtwork,
  inbox: InboxArtwork,
  locked: LockedArtwork,
  notifications: NotificationsArtwork,
  offline: OfflineArtwork,
  reviews: ReviewsArtwork,
  schedule: ScheduleArtwork,
  search: SearchArtwork,
  tasks: TasksArtwork,
};

export type IllustrationName = keyof typeof ARTWORKS;

interface IllustrationProps {
  name: IllustrationName;
  width: number;
}

/** Draws the named artwork on the shared backdrop. Hidden from screen readers. */
export function Illustration({ name, width }: IllustrationProps): ReactElement {
  const Artwork = ARTWORKS[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 240 180">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={120} cy={92} r={82} fill={COLORS.violet500} fillOpacity={0.12} />
          <Path
            d="M28 50v10m-5-5h10M222 100v8m-4-4h8"
            stroke={COLORS.violet300}
            strokeWidth={2.5}
          />
          <Circle cx={22} cy={116} r={3} fill={COLORS.yellow} />
          <Artwork />
        </G>
      </Svg>
    </View>
  );
}
