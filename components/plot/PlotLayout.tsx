import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SliderDrawer } from '@/components/sliders/SliderDrawer';
import { SliderList } from '@/components/sliders/SliderList';
import { Card } from '@/components/ui/Card';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useActiveSliders } from '@/src/context/useWorkspace';
import { CANVAS_OVERHANG } from '@/src/services/plot/pane';
import { SCREEN_MARGIN, SPACING } from '@/src/services/theme/tokens';

interface PlotLayoutProps {
  /** `content` follows the toolbar's title. */
  readonly renderToolbar: (content?: ReactNode) => ReactNode;
  readonly caption: ReactNode;
  readonly card: ReactNode;
  /** Null for a view without readouts. */
  readonly readouts: ReactNode;
}

/** In points. The width of the narrowest phone, for which the toolbar and a slider row are made. */
const SIDE_COLUMN_WIDTH = 360;

/** Leaves a phone of 640 pt a plot that holds its title and buttons. */
const MAX_SIDE_COLUMN_WIDTH = '52%';

function useHasSliders(): boolean {
  return useActiveSliders().length > 0;
}

/** Returns the space under a card that ends the screen, which keeps its canvas off the home bar. */
function useCardMargin(): number {
  return Math.max(useScreenLayout().bottomMargin, useSafeAreaInsets().bottom + CANVAS_OVERHANG);
}

/** The plot takes the height that the drawer leaves. */
function PortraitLayout({ renderToolbar, caption, card, readouts }: PlotLayoutProps): ReactNode {
  const { bottomMargin } = useScreenLayout();
  const cardMargin = useCardMargin();
  const minPadding = readouts ? bottomMargin : cardMargin;
  const [drawerHeight, setDrawerHeight] = useState(0);
  return (
    <>
      {renderToolbar()}
      <View
        style={[styles.stack, { paddingBottom: Math.max(drawerHeight + SPACING.sm, minPadding) }]}
      >
        {caption}
        {card}
        {readouts}
      </View>
      <SliderDrawer onHeightChange={setDrawerHeight} />
    </>
  );
}

/** The plot takes the whole height, beside a column in which only the sliders scroll. */
function SideColumnLayout({ renderToolbar, caption, card, readouts }: PlotLayoutProps): ReactNode {
  const bottomMargin = useCardMargin();
  const hasSliders = useHasSliders();
  return (
    <View style={[styles.columns, { paddingBottom: bottomMargin }]}>
      <View style={styles.sideColumn}>
        {renderToolbar()}
        <View style={[styles.stack, styles.sideContent]}>
          {caption}
          {readouts}
          {hasSliders && (
            <Card style={styles.sliders}>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="always"
                contentContainerStyle={styles.sliderList}
              >
                <SliderList />
              </ScrollView>
            </Card>
          )}
        </View>
      </View>
      <View style={styles.plotColumn}>{card}</View>
    </View>
  );
}

/** With nothing to fill a side column, the plot takes the whole width. */
function FullWidthLayout({ renderToolbar, caption, card }: PlotLayoutProps): ReactNode {
  const bottomMargin = useCardMargin();
  return (
    <>
      {renderToolbar(<View style={styles.toolbarCaption}>{caption}</View>)}
      <View style={[styles.stack, { paddingBottom: bottomMargin }]}>{card}</View>
    </>
  );
}

export function PlotLayout(props: PlotLayoutProps): ReactNode {
  const { isLandscape } = useScreenLayout();
  const hasSliders = useHasSliders();
  if (!isLandscape) return <PortraitLayout {...props} />;
  return hasSliders || props.readouts ? (
    <SideColumnLayout {...props} />
  ) : (
    <FullWidthLayout {...props} />
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  /** The title beside it has a flex of 1. */
  toolbarCaption: { flex: 6, paddingRight: SPACING.sm },
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { width: SIDE_COLUMN_WIDTH, maxWidth: MAX_SIDE_COLUMN_WIDTH },
  sideContent: { paddingRight: SPACING.sm },
  sliders: { flexShrink: 1 },
  sliderList: { paddingVertical: SPACING.xs },
  plotColumn: { flex: 1, paddingTop: SPACING.sm, paddingRight: SCREEN_MARGIN },
});
