import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SliderDrawer } from '@/components/sliders/SliderDrawer';
import { SliderList } from '@/components/sliders/SliderList';
import { Card } from '@/components/ui/Card';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useActiveWorkspace } from '@/src/context/workspaces';
import { SCREEN_MARGIN, SPACING } from '@/src/services/theme/tokens';

interface PlotLayoutProps {
  readonly toolbar: ReactNode;
  readonly caption: ReactNode;
  readonly card: ReactNode;
  readonly readouts: ReactNode;
}

/** In points. The least width that holds the toolbar. */
const SIDE_COLUMN_WIDTH = 336;

/** The plot takes the height that the drawer leaves. */
function PortraitLayout({ toolbar, caption, card, readouts }: PlotLayoutProps): ReactNode {
  const { bottomMargin } = useScreenLayout();
  const [drawerHeight, setDrawerHeight] = useState(0);
  return (
    <>
      {toolbar}
      <View
        style={[styles.stack, { paddingBottom: Math.max(drawerHeight + SPACING.sm, bottomMargin) }]}
      >
        {caption}
        {card}
        {readouts}
      </View>
      <SliderDrawer onHeightChange={setDrawerHeight} />
    </>
  );
}

/** The plot takes the whole height, beside a column with everything else. */
function LandscapeLayout({ toolbar, caption, card, readouts }: PlotLayoutProps): ReactNode {
  const { bottomMargin } = useScreenLayout();
  const hasSliders = useActiveWorkspace((workspace) => workspace.sliders.length > 0);
  return (
    <View style={styles.columns}>
      <View style={styles.sideColumn}>
        {toolbar}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[styles.sideContent, { paddingBottom: bottomMargin }]}
        >
          {caption}
          {readouts}
          {hasSliders && (
            <Card style={styles.sliders}>
              <SliderList />
            </Card>
          )}
        </ScrollView>
      </View>
      <View style={[styles.plotColumn, { paddingBottom: bottomMargin }]}>{card}</View>
    </View>
  );
}

export function PlotLayout(props: PlotLayoutProps): ReactNode {
  return useScreenLayout().isLandscape ? (
    <LandscapeLayout {...props} />
  ) : (
    <PortraitLayout {...props} />
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  sideContent: { gap: SPACING.sm, paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.sm },
  sliders: { paddingVertical: SPACING.xs },
  plotColumn: { flex: 1, paddingTop: SPACING.sm, paddingRight: SCREEN_MARGIN },
});
