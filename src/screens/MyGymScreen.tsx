import { useScrollToTop } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TwoPane } from '../components/common/TwoPane';
import { UnlockablePreview } from '../components/gym/UnlockablePreview';
import type { Unlockable } from '../domain/rewards/reward';
import { useDeferredMount } from '../hooks/useDeferredMount';
import { useLayout } from '../hooks/useLayout';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useStores } from '../hooks/useStores';
import { useStoreValue } from '../hooks/useStoreValue';
import { useTheme } from '../hooks/useTheme';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { GymHeader } from './gym/GymHeader';
import { GymMascot } from './gym/GymMascot';
import { GYM_SECTIONS, type GymSection } from './gym/gymSections';
import { SectionGrid } from './gym/SectionGrid';
import { useGalleryPreview } from './gym/useGalleryPreview';
import { useGymLayout } from './gym/useGymLayout';
import { useUnlockableStatus } from './gym/useUnlockableStatus';

export function MyGymScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { isTwoPane } = useLayout();
  const [selectedSection, setSelectedSection] = useState<GymSection>('medal');
  // Both are deferred, so that the artwork mounts in a time-sliced render.
  const section = useDeferredValue(selectedSection);
  const isContentMounted = useDeferredMount();
  const metrics = useStoreValue(
    useStores().rewardStore,
    state => state.metrics,
  );
  const { isSplit, mascotLayout, isPreviewSticky, columnCount } =
    useGymLayout(section);
  const getStatus = useUnlockableStatus();
  const { previewedItem, playCount, chooseItem } = useGalleryPreview(section);
  const scrollRef = useRef<ScrollView>(null);
  const mascotHeightRef = useRef(0);
  const previousSectionRef = useRef(section);
  useScrollToTop(scrollRef);

  const scrollPastMascot = useCallback(
    () =>
      scrollRef.current?.scrollTo({
        y: mascotHeightRef.current + spacing.cardGap,
        animated: !isMotionReduced,
      }),
    [isMotionReduced],
  );

  const handleItemPress = useCallback(
    (unlockable: Unlockable) => {
      chooseItem(unlockable);
      if (!isPreviewSticky && unlockable.kind !== 'sound') {
        scrollPastMascot();
      }
    },
    [chooseItem, isPreviewSticky, scrollPastMascot],
  );

  // Waits for the new section to mount, because the old one can be too short to scroll that far.
  useEffect(() => {
    if (section !== previousSectionRef.current && !isTwoPane) {
      scrollPastMascot();
    }
    previousSectionRef.current = section;
  }, [isTwoPane, scrollPastMascot, section]);

  if (!isContentMounted) {
    return (
      <Screen>
        <GymHeader section={section} />
      </Screen>
    );
  }

  const mascot = (
    <View
      onLayout={event => {
        mascotHeightRef.current = event.nativeEvent.layout.height;
      }}
    >
      <GymMascot layout={mascotLayout} />
    </View>
  );
  const sectionControl = (
    <SegmentedControl
      label={t('gym.sectionsLabel')}
      options={GYM_SECTIONS.map(value => ({
        value,
        label: t(`gym.sections.${value}`),
      }))}
      value={selectedSection}
      onChange={setSelectedSection}
    />
  );
  const preview = previewedItem && metrics && (
    <UnlockablePreview
      unlockable={previewedItem}
      status={getStatus(previewedItem)}
      metricValue={metrics[previewedItem.rule.metric]}
      playCount={playCount}
      onPlay={() => chooseItem(previewedItem)}
    />
  );
  const grid = (
    <SectionGrid
      section={section}
      metrics={metrics}
      columnCount={columnCount}
      previewedItem={previewedItem}
      onItemPress={handleItemPress}
    />
  );

  if (isSplit) {
    return (
      <Screen>
        <TwoPane
          list={
            <>
              <GymHeader section={section} />
              <ScrollContent ref={scrollRef}>
                {mascot}
                {preview}
              </ScrollContent>
            </>
          }
          detail={
            <ScrollContent contentContainerStyle={styles.gridPane}>
              {sectionControl}
              {grid}
            </ScrollContent>
          }
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <GymHeader section={section} />
      <ScrollContent
        ref={scrollRef}
        stickyHeaderIndices={isPreviewSticky ? [1] : undefined}
      >
        {mascot}
        <View
          style={[
            styles.stickyHeader,
            isPreviewSticky && { backgroundColor: colors.background },
          ]}
        >
          {/* A sticky child's style moves to a wrapper, where `gap` would have no effect. */}
          <View style={styles.controls}>
            {sectionControl}
            {preview}
          </View>
        </View>
        {grid}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gridPane: { paddingTop: spacing.xl },
  stickyHeader: { borderRadius: radii.card },
  controls: { gap: spacing.cardGap },
});
