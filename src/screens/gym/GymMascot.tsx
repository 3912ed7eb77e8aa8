import { memo, type ReactElement } from 'react';
import {
  MascotCard,
  type MascotCardLayout,
} from '../../components/gym/MascotCard';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

interface GymMascotProps {
  layout: MascotCardLayout;
}

function GymMascotView({ layout }: GymMascotProps): ReactElement {
  const { activityStore, rewardStore } = useStores();
  const todayDate = useStoreValue(
    activityStore,
    state => state.today.localDate,
  );
  const checkInDates = useStoreValue(rewardStore, state => state.checkInDates);
  return (
    <MascotCard
      checkInCount={checkInDates.size}
      isCheckedIn={checkInDates.has(todayDate)}
      layout={layout}
      onCheckIn={rewardStore.getState().recordCheckIn}
    />
  );
}

export const GymMascot = memo(GymMascotView);
